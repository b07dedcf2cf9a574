import type { SourceField } from '../../source-data';
import {
  asId,
  asNumber,
  asRow,
  asRows,
  asText,
  asTexts,
  colorText,
  cutStamp,
  type DatePrecision,
  embeddedJson,
  fieldReader,
  fieldText,
  type ForeignFile,
  indexBy,
  isRow,
  joinList,
  referrersBy,
  type Row,
  sortedBy,
} from '../toolkit';

// Prism writes these as their positions.
const OLD_TYPES = ['text', 'color', 'date'];
const PRECISIONS: DatePrecision[] = ['date', 'monthYear', 'monthDay', 'month', 'year', 'timestamp'];
const DEFAULT_STEPS = 5;

/** A field of type `group` is a heading, whose children take its place. */
function inShownOrder(rows: Row[]): Row[] {
  const sorted = sortedBy(rows, (field) => field.displayOrder);
  const byId = indexBy(sorted);
  const childrenOf = referrersBy(sorted, 'parentFieldId');
  const shown = new Set<Row>();
  const waiting = sorted.filter((field) => !byId.has(asId(field.parentFieldId))).reverse();
  for (let field; (field = waiting.pop());) {
    if (shown.has(field)) continue;
    shown.add(field);
    for (const child of [...childrenOf(field.id)].reverse()) waiting.push(child);
  }
  // Fields that are each other's parents were never reached, and come last.
  return [...new Set([...shown, ...sorted])];
}

function choiceText(choice: Row, config: Row): string | null {
  const chosen = new Set<string | null>(asTexts(choice.options));
  const options = asRows(config.options).filter((option) => chosen.has(asId(option.id)));
  const labels = sortedBy(options, (option) => option.sortOrder).map(({ label }) => asText(label));
  return joinList([...labels, asText(choice.other)]);
}

/** `field` is Prism's definition, with its `typeConfigJson` parsed as `config`. */
export function prismValueText(value: unknown, field: Row, file: ForeignFile): string | null {
  const text = fieldText(value);
  if (!text) return null;
  const type = asText(field.fieldTypeId) ?? OLD_TYPES[asNumber(field.fieldType) ?? 0];
  const config = asRow(field.config);
  if (type === 'date')
    return cutStamp(text, PRECISIONS[asNumber(field.datePrecision) ?? 0] ?? 'date');
  if (type === 'color') return colorText(text, 'first');
  if (type === 'scale') return `${text}/${asNumber(config.steps) ?? DEFAULT_STEPS}`;
  const picked = type === 'choice' || type === 'member' ? embeddedJson(value) : null;
  if (!isRow(picked)) return file.text(text);
  return type === 'choice' ? choiceText(picked, config) : file.namesOf(asTexts(picked.memberIds));
}

/** Gives the function that finds a member's custom fields. */
export function prismFieldReader(json: Row, file: ForeignFile): (member: Row) => SourceField[] {
  const definitions = inShownOrder(file.rows(json.customFields)).map((field) => ({
    ...field,
    config: embeddedJson(field.typeConfigJson),
  }));
  const valuesOf = referrersBy(file.rows(json.customFieldValues), 'memberId');
  const toFields = fieldReader(definitions, file, {
    toText: (value, field) => prismValueText(value, field, file),
  });
  return (member) => toFields(valuesOf(member.id).map((row) => [row.customFieldId, row.value]));
}
