import { common } from '@/locales/common';
import { i18n } from '@/locales/i18n';
import { importedWords } from '@/locales/imported-words';
import { LANGUAGES } from '@/types/settings';

/** The form in which the merge compares text: without regard to case or Unicode form. */
export function comparable(text: string): string {
  return text.trim().toLowerCase().normalize('NFC');
}

/**
 * "Unnamed" and "Unknown member" as comparable text, in every language and word for members, since
 * either may have changed since an earlier import. Such a name says nothing of who someone is.
 */
export function standInNames(): Set<string> {
  const names = LANGUAGES.flatMap((language) => {
    const { unnamed, unknownMember } = importedWords[language].names;
    const words = Object.values(common[language].memberWords);
    return [unnamed, ...words.map(({ singular }) => unknownMember.replace(/{{.*}}/, singular))];
  });
  return new Set([...names, i18n.t('importedWords.names.unknownMember')].map(comparable));
}

const OUR_LABELS = new Map(
  LANGUAGES.flatMap((language) =>
    Object.entries(importedWords[language].fields).map(([name, label]) => [label, name]),
  ),
);

/** A custom field's label as comparable text. Ours, such as "Birthday", are one in all languages. */
export function labelInAnyLanguage(label: string): string {
  return OUR_LABELS.get(label) ?? comparable(label);
}
