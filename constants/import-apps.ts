/** The apps whose files Porch reads, by format, as they spell their names. Best known first. */
export const APP_NAMES = {
  'simply-plural': 'Simply Plural',
  pluralkit: 'PluralKit',
  octocon: 'Octocon',
  'plural-star': 'Plural Star',
  ampersand: 'Ampersand',
  pluralspace: 'PluralSpace',
  sheaf: 'Sheaf',
  prism: 'Prism',
  tupperbox: 'Tupperbox',
  lighthouse: 'Lighthouse',
  ourcana: 'Ourcana',
  hivemind: 'HiveMind',
  plurallog: 'PluralLog',
  pluralport: 'PluralPort',
  porch: 'Porch',
} as const;
