/** Part of a long list. `next` asks for the following part, and is null after the last. */
export type Page<Item, Cursor> = { items: Item[]; next: Cursor | null };
