export type PageViewProps = { html: string; label: string };
