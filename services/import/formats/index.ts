import type { Format } from '../format';
import type { ReadFile } from '../incoming';
import { ampersand } from './ampersand';
import { hiveMind } from './hivemind';
import { lighthouse } from './lighthouse';
import { octocon } from './octocon';
import { ourcana } from './ourcana';
import { pluralStar } from './plural-star';
import { pluralKit } from './pluralkit';
import { pluralLog } from './plurallog';
import { pluralPort } from './pluralport';
import { pluralSpace } from './pluralspace';
import { porch } from './porch';
import { prism } from './prism';
import { sheaf } from './sheaf';
import { simplyPlural } from './simply-plural';
import { tupperbox } from './tupperbox';

/** The first match wins: formats that name themselves come before those known by their layout. */
export const FORMATS: Format<ReadFile>[] = [
  porch,
  pluralPort,
  pluralStar,
  prism,
  ourcana,
  hiveMind,
  // Known by their layout. Tupperbox's and Octocon's files can also pass for PluralKit's.
  ampersand,
  pluralLog,
  lighthouse,
  sheaf,
  pluralSpace,
  tupperbox,
  octocon,
  simplyPlural,
  pluralKit,
];
