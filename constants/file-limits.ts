export const MEGABYTE = 2 ** 20;

/** The most that an import reads, in bytes. Porch's own full export can be of any size. */
export const MAX_BYTES = {
  json: 200 * MEGABYTE,
  archive: 512 * MEGABYTE,
  unpacked: 1024 * MEGABYTE,
  photo: 20 * MEGABYTE,
} as const;

/** How many levels an import follows: lists and objects in JSON, and archives in archives. */
export const MAX_NESTING = { json: 100, archives: 3 } as const;
