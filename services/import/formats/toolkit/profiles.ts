import { asRows, asText, type Row } from '../../values';

/** `#rrggbb` from six hex digits, with or without `#`; from three or eight only when allowed. */
export function asColor(
  value: unknown,
  allowed: { short?: boolean; alpha?: 'first' | 'last' } = {},
): string | null {
  const digits = /^#?([0-9a-f]{3,8})$/.exec(asText(value)?.trim().toLowerCase() ?? '')?.[1] ?? '';
  if (digits.length === 6) return `#${digits}`;
  if (digits.length === 3 && allowed.short) return `#${digits.replace(/./g, '$&$&')}`;
  if (digits.length !== 8 || !allowed.alpha) return null;
  return `#${allowed.alpha === 'first' ? digits.slice(2) : digits.slice(0, 6)}`;
}

/** The date cut from the text, or `MM-DD` where the year is one that stands for "no year". */
export function asBirthday(value: unknown): string | null {
  const text = asText(value)?.replace(/^--(?=\d\d-\d\d$)/, '') ?? null;
  const date = /^(\d{4})-(\d\d-\d\d)/.exec(text ?? '');
  if (!date) return text;
  return ['0000', '0001', '0004'].includes(date[1] ?? '') ? (date[2] ?? null) : date[0];
}

/** The items of text such as "host, protector". */
export function splitList(value: unknown): string[] {
  const items = (asText(value) ?? '').split(',');
  return items.map((item) => item.trim()).filter(Boolean);
}

/** A proxy tag as Discord bots show it. Null when both halves are empty. */
export function proxyTag(prefix: unknown, suffix: unknown): string | null {
  const before = asText(prefix) ?? '';
  const after = asText(suffix) ?? '';
  return before || after ? `${before}text${after}` : null;
}

/** From a list of `{ prefix, suffix }`. */
export function asProxyTags(value: unknown): string[] {
  const tags = asRows(value).map((tag) => proxyTag(tag.prefix, tag.suffix));
  return tags.filter((tag) => tag !== null);
}

/** Without a name, the display name is the name. */
export function nameAndDisplayName(member: Row): {
  name: string | null;
  displayName: string | null;
} {
  const [name, displayName] = [asText(member.name), asText(member.display_name)];
  return name?.trim() ? { name, displayName } : { name: displayName, displayName: null };
}

/** Apps that export database rows write a flag as 1 or 0. */
export const isTrue = (value: unknown): boolean => value === true || value === 1;
