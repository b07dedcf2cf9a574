import type { Field } from '@/services/records/fields';
import { type RecordKind, RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import { IdPlaces } from '@/utils/ids';
import type { Pace } from '@/utils/pace';
import { type LongList, PackedList, toChange } from '@/utils/packed-list';

import { LaterPhotos } from './later-photos';
import { exportedName, recordShape } from './shapes';
import type { JsonDocument } from '../../file/json-document';
import { unreadable } from '../../file/unreadable';
import type { Findings } from '../../findings';
import type { IncomingEntry, IncomingPoll, IncomingRecords } from '../../incoming';
import { linkParents } from '../../normalise/groups';
import type { SourcePhoto } from '../../source-data';
import { asRow, base64Photo } from '../../values';

type Values = Record<string, unknown>;

/** What the database would refuse beyond a record's shape. Each test remembers what it has passed. */
function createRules(): Partial<Record<Collection, (record: never) => boolean>> {
  const fronting = new Set<number>();
  const optionIds = new Set<string | null>();
  const isFirst = <T>(seen: Set<T>, value: T): boolean => seen.size < seen.add(value).size;
  return {
    frontEntries: ({ member, startAt, endAt }: IncomingEntry) =>
      endAt === null ? isFirst(fronting, member) : endAt > startAt,
    polls: ({ options }: IncomingPoll) => options.every(({ id }) => isFirst(optionIds, id)),
  };
}

/** Checks the records of our own export, and turns their ids into places in its lists. */
export class RecordReader {
  private readonly placesIn = new Map<string | null, Pick<IdPlaces, 'get'>>();
  private readonly rules = createRules();

  constructor(
    private readonly findings: Findings,
    private readonly pace: Pace,
  ) {}

  placeOf(collection: Collection, id: unknown): number | undefined {
    return this.placesIn.get(RECORDS[collection].table)?.get(id);
  }

  async readLists(document: JsonDocument): Promise<IncomingRecords> {
    const lists: Values = {};
    for (const name of COLLECTIONS) {
      lists[name] = await this.readList(name, document);
      // Read as empty, a list that is not one would wipe its records under Replace.
      const list = (await document.value(name)) ?? (name === 'members' ? null : []);
      if (!Array.isArray(list)) throw unreadable('damaged');
    }
    return lists as IncomingRecords;
  }

  /** Null, and a finding, for one that is unfit. */
  readSingle<T>(kind: RecordKind, value: unknown): T | null {
    if (value === null || value === undefined) return null;
    const { data } = recordShape(kind).safeParse(value);
    if (!data) this.findings.skipped(null, 'importing.skipped.unreadable');
    return data ? (this.place(kind.fields, data) as T) : null;
  }

  /** One unfit record never costs the rest of the file: it is skipped and reported. */
  private async readList(
    collection: Collection,
    document: JsonDocument,
  ): Promise<LongList<Values>> {
    const kind = RECORDS[collection];
    const shape = recordShape(kind);
    const records = collection === 'frontEntries' ? new PackedList<Values>() : ([] as Values[]);
    const ownReferences: unknown[][] = [];
    const places = new IdPlaces();
    const pointsIntoOwnList = kind.fields.filter(({ target }) => target === kind.table);
    const photos = new LaterPhotos(document, collection);
    let position = -1;

    const readItem = (item: unknown): void => {
      position++;
      const { id } = asRow(item);
      const isNewId = typeof id === 'string' && id !== '' && places.get(id) === undefined;
      const data = isNewId && shape.safeParse(item).data;
      const record = data && this.placeWithParts(kind, data);
      if (!record || this.rules[collection]?.(record as never) === false)
        return this.findings.skipped(collection, 'importing.skipped.unreadable');
      record.key = id;
      if (record.photo) record.photo = photos.at(position, record.photo as SourcePhoto);
      places.set(id, records.length);
      records.push(record);
      if (pointsIntoOwnList.length > 0) {
        ownReferences.push(pointsIntoOwnList.map(({ name }) => data[name]));
      }
    };
    for await (const items of document.batches(collection)) await this.pace.each(items, readItem);
    this.placesIn.set(kind.table, places);

    // Only now is every place in the list known.
    for (const [index, { incomingName }] of pointsIntoOwnList.entries()) {
      const wanted = ownReferences.map((ids) => (ids[index] ? places.get(ids[index]) : null));
      if (collection === 'groups') linkParents(records as never, wanted, this.findings);
      else
        wanted.forEach(
          (target, place) => (toChange(records, place)[incomingName] = target ?? null),
        );
    }
    return records;
  }

  private placeWithParts({ fields, parts }: RecordKind, data: Values): Values | null {
    const record = this.place(fields, data);
    if (!record) return null;
    for (const [name, part] of Object.entries(parts)) {
      const items = data[name] as Values[];
      if (part.isBare) {
        const places = this.placesIn.get(part.fields[0]!.target);
        record[part.incomingName] = items.flatMap((id) => places?.get(id) ?? []);
      } else {
        const placed = items
          .map((item) => this.place(part.fields, item))
          .filter((item) => item !== null);
        this.findings.skipped(null, 'importing.skipped.unreadable', items.length - placed.length);
        this.placesIn.set(part.table, new Map(placed.map(({ id }, place) => [id, place])));
        record[part.incomingName] = placed;
      }
    }
    return record;
  }

  /** Null where a reference that the record cannot do without leads nowhere. */
  private place(fields: Field[], data: Values): Values | null {
    const record: Values = {};
    for (const field of fields) {
      let value = data[exportedName(field)];
      if (field.kind === 'photo') value = value ? base64Photo(value as string) : null;
      if (field.kind === 'reference') value = this.placesIn.get(field.target)?.get(value) ?? null;
      if (value === null && !field.isNullable) return null;
      record[field.incomingName] = value;
    }
    return record;
  }
}
