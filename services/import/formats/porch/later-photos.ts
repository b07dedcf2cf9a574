import { fromBase64 } from '@/utils/base64';
import { Pace } from '@/utils/pace';
import { createQueue } from '@/utils/queue';

import type { JsonDocument } from '../../file/json-document';
import { unreadable } from '../../file/unreadable';
import type { SourcePhoto } from '../../source-data';
import { asRow } from '../../values';

/** The items from `start` on, and how to get those after them. */
type Cursor = {
  batches: AsyncIterator<readonly unknown[]>;
  start: number;
  items: readonly unknown[];
};

/**
 * The photos in one list of an export. They are not kept while it is read: the list is read again
 * when they are stored. Asked for in their order, they all take one pass.
 */
export class LaterPhotos {
  private readonly inTurn = createQueue();
  private cursor: Cursor | null = null;

  constructor(
    private readonly document: JsonDocument,
    private readonly list: string,
  ) {}

  at(position: number, { sizeBytes }: SourcePhoto): SourcePhoto {
    const read: SourcePhoto['read'] = async (pace = new Pace()) => {
      const { photoBase64 } = asRow(await this.inTurn(() => this.itemAt(position)));
      return fromBase64(photoBase64 as string, pace);
    };
    return { sizeBytes, read };
  }

  private async itemAt(position: number): Promise<unknown> {
    let cursor = this.cursor;
    // Put back only after a success, since a pass that has failed cannot go on.
    this.cursor = null;
    if (!cursor || position < cursor.start) {
      cursor = { batches: this.document.again(new Pace()).batches(this.list), start: 0, items: [] };
    }
    while (position >= cursor.start + cursor.items.length) {
      const batch = await cursor.batches.next();
      if (batch.done) throw unreadable('damaged');
      cursor.start += cursor.items.length;
      cursor.items = batch.value;
    }
    this.cursor = cursor;
    return cursor.items[position - cursor.start];
  }
}
