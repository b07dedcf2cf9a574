/** The id of one member's entry in a row that can name several. */
export function entryId(rowId: string | null, memberId: string | null): string | null {
  return rowId === null ? null : `${rowId}:${memberId}`;
}
