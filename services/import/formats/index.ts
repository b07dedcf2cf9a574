import type { Format } from '../format';
import { octocon } from './octocon';
import { pluralKit } from './pluralkit';
import { simplyPlural } from './simply-plural';
import { tupperbox } from './tupperbox';

/** The first match wins: formats that name themselves come before those known by their layout. */
export const FORMATS: Format[] = [
  // Known by their layout. Tupperbox's and Octocon's files can also pass for PluralKit's.
  tupperbox,
  octocon,
  simplyPlural,
  pluralKit,
];
