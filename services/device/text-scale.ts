/** A text size that `fontScale` does not report. On a phone there is none. */
export function ownTextScale(): number {
  return 1;
}
