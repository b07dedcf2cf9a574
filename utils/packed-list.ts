import { addToColumns, type Column, fits, type OpenColumn, recordAt, shortened } from './columns';

const BLOCK_LENGTH = 1000;

function pack(column: OpenColumn): Column {
  const { key, values } = shortened(column);
  const areNumbers = values.every((value) => typeof value === 'number');
  return { key, values: areNumbers ? new Float64Array(values) : values };
}

/** Records that mostly have the same keys, in a third of the memory that as many objects would take. */
export class PackedList<T> {
  length = 0;
  private readonly blocks: Column[][] = [];
  private readonly lastBlock: OpenColumn[] = [];
  private readonly unpacked = new Map<number, T>();

  push(record: T & object): void {
    addToColumns(this.lastBlock, record);
    if (!fits(this.lastBlock, record)) this.unpacked.set(this.length, record);
    if (++this.length % BLOCK_LENGTH === 0) this.blocks.push(this.lastBlock.splice(0).map(pack));
  }

  /** Only for reading, since it is mostly a copy. */
  at(index: number): T | undefined {
    if (index >= this.length) return undefined;
    const block = this.blocks[Math.floor(index / BLOCK_LENGTH)] ?? this.lastBlock;
    return this.unpacked.get(index) ?? recordAt(block, index % BLOCK_LENGTH);
  }

  /** The record as an object that the list keeps from now on. */
  unpack(index: number): T {
    return this.unpacked.set(index, this.at(index)!).get(index)!;
  }

  slice(from: number, to: number): T[] {
    return Array.from({ length: Math.min(to, this.length) - from }, (_, at) => this.at(from + at)!);
  }

  some(test: (record: T) => boolean): boolean {
    for (const record of this) if (test(record)) return true;
    return false;
  }

  *[Symbol.iterator](): Generator<T> {
    for (let index = 0; index < this.length; index++) yield this.at(index)!;
  }
}

export type LongList<T> = readonly T[] | PackedList<T>;

/** A record of either kind of list, such that changing it changes the list. */
export function toChange<T>(list: LongList<T>, index: number): T {
  return list instanceof PackedList ? list.unpack(index) : list[index]!;
}
