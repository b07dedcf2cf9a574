/** Gives an HTML page as a PDF, or null where the platform's own print dialog takes it from here. */
export type PrintPage = (html: string) => Promise<Uint8Array | null>;
