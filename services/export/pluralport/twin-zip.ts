import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

type Write = (packed: Uint8Array<ArrayBuffer>, isLast: boolean) => void;

/** A zip written as it goes, in which one content can stand under several names. */
export class TwinZip {
  private written: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.written.push(bytes);
  });

  /** Packs the content once. The further names repeat the packed bytes, which are few. */
  async *add(
    [name, ...furtherNames]: [string, ...string[]],
    content: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
    level: 0 | 1,
  ): AsyncGenerator<Uint8Array> {
    // Kept out of the zip, which would hold on to its buffers for every photo until the end.
    const packer = new ZipDeflate(name, { level });
    const packed: Uint8Array<ArrayBuffer>[] = [];
    let write = this.open(name, packer);
    packer.ondata = (_, bytes, isLast) => {
      packed.push(bytes);
      write(bytes, isLast);
    };
    for await (const piece of content) {
      packer.push(piece);
      yield* this.take();
    }
    packer.push(new Uint8Array(), true);

    for (const further of furtherNames) {
      write = this.open(further, packer);
      packed.forEach((bytes, index) => write(bytes, index === packed.length - 1));
    }
    yield* this.take();
  }

  end(): Uint8Array[] {
    this.zip.end();
    return this.take();
  }

  private open(filename: string, packer: ZipDeflate): Write {
    const entry: ZipInputFile = { filename, compression: packer.compression, crc: 0, size: 0 };
    this.zip.add(entry);
    return (bytes, isLast) => {
      if (isLast) Object.assign(entry, { crc: packer.crc, size: packer.size });
      entry.ondata?.(null, bytes, isLast);
    };
  }

  private take(): Uint8Array[] {
    return this.written.splice(0);
  }
}
