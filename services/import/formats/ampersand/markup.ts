import { type ForeignFile } from '../toolkit';

const MENTION = /@<([mstj]):([^<>\n]{1,200})>/g;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/**
 * `#text#` is blurred until it is tapped. It counts only as a word or phrase of its own, so that
 * headings, colours, links and "#1 and #2" stay. Code is matched first, to be passed over.
 */
const BLURRED = /`[^`\n]*`|(?<![^\s(*_>])#([^\s#](?:[^#\n]{0,2000}[^\s#])?)#(?![\w#])/g;

/** `titleOf` finds what else can be mentioned: a system, a tag or a post. */
export function withAmpersandMentions(
  text: string,
  file: ForeignFile,
  titleOf: (uuid: string) => string | null = () => null,
): string {
  return text.replace(MENTION, (written, kind: string, target: string) => {
    const name = file.isMember(target) ? file.nameOf(target) : titleOf(target);
    if (name || !UUID.test(target)) return `@${(name ?? target).trim()}`;
    return kind === 'm' ? `@${file.nameOf(target)}` : written;
  });
}

export function withBlurAsSpoilers(text: string): string {
  return text.replace(BLURRED, (written, hidden?: string) => (hidden ? `||${hidden}||` : written));
}
