/** A web page is not offered under "Open with". */
export function watchOpenedFiles(): () => void {
  return () => undefined;
}
