import type { Markup } from '../toolkit';

const MENTION = /@\[((?:(?!@\[).){0,200}?)\]\(member:([^()\s]{0,100})\)/g;

/** A mention is `@[Name](member:id)`. Only today's name leads to the profile, so that one wins. */
export const pluralStarMarkup: Markup = (text, file) =>
  text.replace(MENTION, (_, name: string, id: string) =>
    file.isMember(id) ? `@${file.nameOf(id)}` : `@${name}`,
  );
