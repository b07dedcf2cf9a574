export const MEGABYTE = 2 ** 20;

/** The most that an import reads, in bytes. */
export const MAX_BYTES = {
  json: 200 * MEGABYTE,
  archive: 512 * MEGABYTE,
  unpacked: 1024 * MEGABYTE,
  photo: 20 * MEGABYTE,
} as const;
