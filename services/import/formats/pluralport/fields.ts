import { APP } from '@/constants/app';

import { extension } from './extensions';
import type { SourceMember } from '../../source-data';
import {
  asNumber,
  asRow,
  asText,
  fieldText,
  isRow,
  joinParagraphs,
  type Row,
  sortedBy,
} from '../../values';
import { dateRange } from '../common/dates';
import { fieldReader } from '../common/fields';
import { referrersBy } from '../common/lookups';
import type { Translation } from '../common/translation';
import { unwrapValue } from '../sheaf/profiles';

function valueText(value: unknown, definition: Row): string | null {
  const { start, end } = asRow(value);
  const isRange = isRow(value) && definition.field_type === 'date_range';
  return isRange ? dateRange(asText(start), asText(end)) : fieldText(value);
}

/** Gives the function that finds a member's custom fields, and "what helps" in a file of ours. */
export function profileFieldReader(
  json: Row,
  file: Translation,
): (member: Row) => Pick<SourceMember, 'fields' | 'helps'> {
  const definitions = sortedBy(file.rows(json.custom_fields), (field) => field.sort_order);
  const read = fieldReader(definitions, file.findings, { toText: valueText });
  const toFields = (rows: Row[]): ReturnType<typeof read> =>
    read(rows.map((row) => [row.field_id, unwrapValue(row.value)]));

  const values = file.rows(json.custom_field_values);
  const ofMembers = values.filter((row) => (row.subject_type ?? 'member') === 'member');
  file.findings.notBroughtOver('formatNotes.left.systemFields', values.length - ofMembers.length);
  const valuesOf = referrersBy(ofMembers, 'subject_id');

  const isHelps = (row: Row): boolean => extension(row, APP.id).helps === true;
  // The format has one order for everyone, so our export gives each value its member's own.
  const ownOrder = (row: Row): number | null => asNumber(extension(row, APP.id).order);
  return (member) => {
    const rows = valuesOf(member.id).filter((row) => !isHelps(row));
    const helps = valuesOf(member.id).filter(isHelps);
    return {
      fields: rows.every((row) => ownOrder(row) !== null)
        ? sortedBy(rows, ownOrder).flatMap((row) => toFields([row]))
        : toFields(rows),
      helps: joinParagraphs(helps.map((row) => asText(row.value))),
    };
  };
}
