import { piecesOf, toStream } from './streams';

/** Raw deflate, by the zlib that a browser and Node have built in. */
export async function deflate(content: AsyncIterable<Uint8Array>): Promise<Uint8Array[]> {
  const packer = new CompressionStream('deflate-raw') as ReadableWritablePair<
    Uint8Array,
    Uint8Array
  >;
  const packed: Uint8Array[] = [];
  for await (const piece of piecesOf(toStream(content).pipeThrough(packer))) packed.push(piece);
  return packed;
}
