export const GROWS_WITH_TEXT = { fieldSizing: 'content' };
