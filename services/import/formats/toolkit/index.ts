/** All that the readers of other apps' files have in common. A reader imports it from here. */
export * from '../../values';
export * from './dates';
export * from './fields';
export * from './foreign-file';
export * from './lookups';
export * from './photos';
export * from './polls';
export * from './profiles';
export * from './reminders';
