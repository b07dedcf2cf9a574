import { asText } from '../../values';
import type { Translation } from '../common/translation';

const MENTION = /@\[([\w-]{1,64})\]/g;
const UUID_LENGTH = 36;

/** Text as written, with each `@[member id]` as `@Name`. */
export function textWithNames(value: unknown, file: Translation): string | null {
  const text = asText(value)?.replace(MENTION, (written, id: string) =>
    file.isMember(id) || id.length === UUID_LENGTH ? `@${file.nameOf(id)}` : written,
  );
  return text ?? null;
}
