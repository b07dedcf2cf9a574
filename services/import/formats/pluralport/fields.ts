import { nativeValueReader, ourExtension, unwrapValue } from './dialects';
import type { SourceMember } from '../../source-data';
import {
  asBirthday,
  asId,
  asNumber,
  asText,
  colorText,
  cutStamp,
  type DatePrecision,
  dateRange,
  fieldReader,
  fieldText,
  type ForeignFile,
  indexBy,
  isRow,
  joinParagraphs,
  referrersBy,
  type Row,
  sortedBy,
} from '../toolkit';

/** By a field's type, or for the type `date`, by its `date_precision`. */
const PRECISIONS = new Map<unknown, DatePrecision>([
  ['date', 'date'],
  ['day', 'date'],
  ['month_year', 'monthYear'],
  ['month_day', 'monthDay'],
  ['month', 'month'],
  ['year', 'year'],
  ['timestamp', 'timestamp'],
]);

function valueText(value: unknown, definition: Row, file: ForeignFile): string | null {
  const type = definition.field_type;
  if (isRow(value) && type === 'date_range') {
    const [start, end] = [value.start, value.end].map((day) => cutStamp(asText(day) ?? '', 'date'));
    return dateRange(start || null, end || null);
  }
  const text = fieldText(value);
  if (text === null) return null;
  if (type === 'color') return colorText(text);
  const precision =
    (type === 'date' && PRECISIONS.get(definition.date_precision)) || PRECISIONS.get(type);
  if (!precision) return file.text(text);
  return text.startsWith('--') ? asBirthday(text) : cutStamp(text, precision);
}

/** Gives the function that finds a member's custom fields, and "what helps" in a file of ours. */
export function profileFieldReader(
  json: Row,
  file: ForeignFile,
): (member: Row) => Pick<SourceMember, 'fields' | 'helps'> {
  const definitions = sortedBy(file.rows(json.custom_fields), (field) => field.sort_order);
  const nativeReaders = new Map(
    definitions.map((field) => [field, nativeValueReader(field, file)]),
  );
  const read = fieldReader(definitions, file, {
    toText(value, field) {
      const readNative = nativeReaders.get(field);
      return readNative ? readNative(value) : valueText(value, field, file);
    },
  });
  const toFields = (rows: Row[]): ReturnType<typeof read> =>
    read(rows.map((row) => [row.field_id, unwrapValue(row.value)]));

  const values = file.rows(json.custom_field_values);
  const ofMembers = values.filter((row) => (row.subject_type ?? 'member') === 'member');
  file.findings.notBroughtOver(
    'formatFindings.left.systemFields',
    values.length - ofMembers.length,
  );
  const valuesOf = referrersBy(ofMembers, 'subject_id');

  const isHelps = (row: Row): boolean => ourExtension(row).helps === true;
  // The format has one order for everyone, so our export gives each value its member's own.
  const ownOrder = (row: Row): number | null => asNumber(ourExtension(row).order);
  // "What helps" is a field only in our export, and comes over as itself.
  const helpsField = indexBy(definitions).get(asId(values.find(isHelps)?.field_id));
  file.data.fieldNames.delete(asText(helpsField?.name) ?? '');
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
