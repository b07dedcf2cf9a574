import type { Markup } from '../toolkit';

const MENTION = /@\[([\w-]{1,64})\]/g;
const UUID_LENGTH = 36;

/** A mention is `@[member id]`. Other words in brackets after an `@` are left as they are. */
export const prismMarkup: Markup = (text, file) =>
  text.replace(MENTION, (written, id: string) =>
    file.isMember(id) || id.length === UUID_LENGTH ? `@${file.nameOf(id)}` : written,
  );
