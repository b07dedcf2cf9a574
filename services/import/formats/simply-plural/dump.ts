import type { Instant } from '@/types/model';

import type { Findings, RecordType } from '../../findings';
import { asId, asRow, asRows, asText, asTime, isRow, mention, type Row } from '../../values';
import { readRows } from '../rows';

const MENTION = /<###@([A-Za-z0-9-]+)###>/g;

/** A collection is a list, or in files that another tool reshaped, an object keyed by id. */
function asCollection(value: unknown): unknown {
  if (!isRow(value)) return value;
  return Object.entries(value).map(([key, row]) =>
    isRow(row) ? { ...row, _id: row._id ?? key } : row,
  );
}

/** The first eight digits of a MongoDB id are the second in which it was made. */
export function timeInId(id: unknown): Instant | null {
  const isMongoId = typeof id === 'string' && /^[0-9a-f]{24}$/.test(id);
  return isMongoId ? asTime(parseInt(id.slice(0, 8), 16) * 1000) : null;
}

/** The export is a dump of one account's database: about 40 collections, any of them missing. */
export class Dump {
  readonly members: Row[];
  readonly customFronts: Row[];
  readonly user: Row;
  private readonly memberIds: Set<string | null>;
  private readonly names = new Map<string | null, string | null>();

  constructor(
    readonly json: Row,
    readonly findings: Findings,
  ) {
    this.members = this.rows('members', 'members');
    this.customFronts = this.rows(
      json.frontStatuses ? 'frontStatuses' : 'customFronts',
      'customFronts',
    );
    this.user = this.first('users');
    this.memberIds = new Set(this.members.map((member) => asId(member._id)));
    for (const row of [...this.customFronts, ...this.members]) {
      this.names.set(asId(row._id), asText(row.name));
    }
  }

  /** Reports what is no record, so ask once for each collection. */
  rows(key: string, type: RecordType | null): Row[] {
    return readRows(asCollection(this.json[key]), this.findings, type);
  }

  first(key: string): Row {
    return asRow(asRows(asCollection(this.json[key]))[0]);
  }

  count(key: string): number {
    return asRows(asCollection(this.json[key])).length;
  }

  /** Ids are unique only within a collection, so a custom front's can also be a member's. */
  customFrontId(id: string | null): string | null {
    return id !== null && this.memberIds.has(id) ? `custom:${id}` : id;
  }

  /** Text as written, with mentions as `@Name`. */
  text(value: unknown): string | null {
    const text = asText(value);
    if (!text?.includes('<###@')) return text;
    return text.replace(MENTION, (_, id: string) => mention(this.names.get(id)));
  }
}
