type Texts = Iterable<string | null> | AsyncIterable<string | null>;

const ITEMS_PER_RUN = 500;
const encoder = new TextEncoder();

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}

/** A further key of an open object. Each of `runs` is some of its list's items, or none. */
export async function* listText(key: string, runs: Texts): AsyncGenerator<string> {
  yield `,\n"${key}":[`;
  let isFirst = true;
  for await (const run of runs) {
    if (!run) continue;
    if (!isFirst) yield ',';
    yield run;
    isFirst = false;
  }
  yield ']';
}

/** Runs for `listText`, each made when it is needed. */
export function* inRuns<T>(list: T[], toJson = (item: T): unknown => item): Generator<string> {
  for (let start = 0; start < list.length; start += ITEMS_PER_RUN) {
    yield JSON.stringify(list.slice(start, start + ITEMS_PER_RUN).map(toJson)).slice(1, -1);
  }
}

export async function* encoded(texts: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  for await (const text of texts) yield encoder.encode(text);
}
