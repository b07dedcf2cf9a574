import { asId, asText, type Row } from '../toolkit';

export type FindMember = (name: unknown) => string | null;

/** PluralSpace names a member, where others give an id, in chat, votes and field values. */
export function memberFinder(members: readonly Row[]): FindMember {
  const lookUp = (key: string, fold: (name: string) => string): FindMember => {
    const form = (name: unknown): string => fold(asText(name)?.trim() ?? '');
    // Reversed, so that of two with one name the first stays.
    const ids = new Map([...members].reverse().map((row) => [form(row[key]), asId(row.id)]));
    ids.delete('');
    return (name) => ids.get(form(name)) ?? null;
  };
  const lowerCase = (name: string): string => name.toLowerCase();
  const exact = lookUp('name', (name) => name);
  const anyCase = lookUp('name', lowerCase);
  const displayed = lookUp('display_name', lowerCase);
  return (name) => exact(name) ?? anyCase(name) ?? displayed(name);
}
