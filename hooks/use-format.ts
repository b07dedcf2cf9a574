import { formatterInLanguage } from '@/store/format';
import { useSettings } from '@/store/settings';
import type { Formatter } from '@/utils/formatter';

export function useFormat(): Formatter {
  return formatterInLanguage(useSettings((settings) => settings.language));
}
