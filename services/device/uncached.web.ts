/** In a browser a header of our own would cost a second request, to ask leave for it. */
export const UNCACHED: RequestInit = { cache: 'no-store', referrerPolicy: 'no-referrer' };
