import type { Format } from '../format';

/** The first match wins: formats that name themselves come before those known by their layout. */
export const FORMATS: Format[] = [];
