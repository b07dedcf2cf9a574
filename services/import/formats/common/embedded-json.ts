/** A value that an app stored as a string of JSON. Undefined when the string is not JSON. */
export function embeddedJson(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    return undefined;
  }
}
