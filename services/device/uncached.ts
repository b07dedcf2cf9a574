/** Keeps a request, whose address holds a place, off the disk. Expo's fetch ignores `cache`. */
export const UNCACHED: RequestInit = { headers: { 'Cache-Control': 'no-store' } };
