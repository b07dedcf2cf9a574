const JPEG = { mediaType: 'image/jpeg', ending: 'jpg' } as const;
const WEBP = { mediaType: 'image/webp', ending: 'webp' } as const;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** What a stored photo is, whatever its path ends in: Android stores some as WebP. */
export function storedPhotoType(bytes: Uint8Array): typeof JPEG | typeof WEBP {
  return String.fromCharCode(...bytes.subarray(8, 12)) === 'WEBP' ? WEBP : JPEG;
}
