import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { deflate } from '@/utils/deflate';

const METHOD = { stored: 0, deflated: 8 };

type Entry = Pick<ZipInputFile, 'compression' | 'crc' | 'size'>;

/** A zip written an entry at a time, in which one content can stand under several names. */
export class TwinZip {
  private written: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.written.push(bytes);
  });

  /** For what would not get smaller, such as a photo. */
  addStored(names: string[], content: Uint8Array): Uint8Array[] {
    const entry = { compression: METHOD.stored, crc: crc32(content), size: content.length };
    return this.write(names, entry, [content]);
  }

  /** Packs the content once. The further names repeat the packed bytes, which are few. */
  async *addPacked(
    names: string[],
    content: AsyncIterable<Uint8Array>,
  ): AsyncGenerator<Uint8Array> {
    const entry = { compression: METHOD.deflated, crc: 0, size: 0 };
    async function* counted(): AsyncGenerator<Uint8Array> {
      for await (const piece of content) {
        entry.crc = crc32(piece, entry.crc);
        entry.size += piece.length;
        yield piece;
      }
    }
    const packed = await deflate(counted());
    yield* this.write(names, entry, packed);
  }

  end(): Uint8Array[] {
    this.zip.end();
    return this.written.splice(0);
  }

  private write(names: string[], entry: Entry, pieces: Uint8Array[]): Uint8Array[] {
    for (const filename of names) {
      const file: ZipInputFile = { ...entry, filename };
      this.zip.add(file);
      pieces.forEach((piece, index) =>
        file.ondata?.(null, piece as Uint8Array<ArrayBuffer>, index === pieces.length - 1),
      );
    }
    return this.written.splice(0);
  }
}
