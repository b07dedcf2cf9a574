// Between them, the parts open every route, with its sheets and main dialogs.
export { fronting } from './fronting';
export { help } from './help';
export { importing } from './importing';
export { members } from './members';
export { settings } from './settings';
export { statistics } from './statistics';
export { together } from './together';
export { exporting } from './exporting';
