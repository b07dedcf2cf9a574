import type { Settings } from '@/types/settings';

export function setColorScheme(appearance: Settings['appearance']): void {
  document.documentElement.style.colorScheme = appearance === 'device' ? 'light dark' : appearance;
}
