/** How our own full export names itself. docs/maintainers/export-format.md describes it. */
export const EXPORT_FORMAT = { format: 'porch', version: 2 } as const;
