import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import type { RecordType } from '../../findings';
import { createSourceData, type SourceData } from '../../source-data';
import { asId, asRow, asRows, asTime, ForeignFile, isRow, type Markup, type Row } from '../toolkit';

const MENTION = /<###@([A-Za-z0-9-]+)###>/g;

export const simplyPluralMarkup: Markup = (text, file) =>
  text.includes('<###@') ? text.replace(MENTION, (_, id: string) => `@${file.nameOf(id)}`) : text;

export const createSimplyPluralData = (): SourceData =>
  createSourceData('simply-plural', { marksCustomFronts: true });

/** A collection is a list, or in files that another tool reshaped, an object keyed by id. */
export function asCollection(value: unknown): unknown {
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
export class SimplyPluralDump extends ForeignFile {
  readonly members: Row[];
  readonly customFronts: Row[];
  readonly user: Row;
  private readonly memberIds: Set<string | null>;

  constructor(
    readonly json: Row,
    pace: Pace,
  ) {
    super(createSimplyPluralData(), pace, simplyPluralMarkup);
    this.members = this.memberRows(asCollection(json.members), '_id');
    this.customFronts = this.collection(
      json.frontStatuses ? 'frontStatuses' : 'customFronts',
      'customFronts',
    );
    this.user = this.first('users');
    this.memberIds = new Set(this.members.map((member) => asId(member._id)));
    for (const row of this.customFronts) this.learnName(row._id, row);
  }

  /** Reports what is no record, so ask once for each collection. */
  collection(key: string, type: RecordType | null): Row[] {
    return this.rows(asCollection(this.json[key]), type);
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
}
