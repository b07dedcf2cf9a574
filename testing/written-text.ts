import { decodeMulti, encode } from '@msgpack/msgpack';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { sampleBytes, zipOf } from './import-files';
import { documentOf } from './import-samples';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** All that a sample holds as plain values, and how to make a file of changed ones. */
export function contentsOf(sample) {
  const bytes = sampleBytes(sample.name);
  if (sample.name.endsWith('.ampar')) {
    const repack = (records) =>
      Buffer.concat([bytes.subarray(0, 10), ...records.map((record) => encode(record))]);
    return { json: [...decodeMulti(bytes.subarray(10))], repack };
  }
  if (sample.name.endsWith('.our')) {
    const files = unzipSync(bytes);
    const repack = (json) => zipOf({ ...files, 'ourcana.json': json });
    return { json: JSON.parse(strFromU8(files['ourcana.json'])), repack };
  }
  if (sample.name.startsWith('lighthouse')) {
    const toRows = (csv) => Papa.parse(strFromU8(csv), { header: true, newline: '\n' }).data;
    const repack = (tables) => zipOf(mapValues(tables, (rows) => Papa.unparse(rows)));
    return { json: mapValues(unzipSync(bytes), toRows), repack };
  }
  return documentOf(sample);
}

const isContainer = (value) => Array.isArray(value) || value?.constructor?.name === 'Object';

/** Every string in a value, with the keys that lead to it. */
export function stringsIn(value, path = []) {
  if (typeof value === 'string') return [{ path, text: value }];
  if (!isContainer(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) => stringsIn(inner, [...path, key]));
}

/** A copy that lacks what is at the path. */
export function without(value, [key, ...rest]) {
  const entries = Object.entries(value).flatMap(([name, inner]) => {
    if (name !== key) return [[name, inner]];
    return rest.length > 0 ? [[name, without(inner, rest)]] : [];
  });
  return Array.isArray(value) ? entries.map(([, inner]) => inner) : Object.fromEntries(entries);
}
