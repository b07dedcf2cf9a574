/** How our own full export names itself. docs/export-format.md describes it. */
export const EXPORT_FORMAT = { format: 'porch', version: 1 } as const;
