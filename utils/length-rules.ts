import { AppError } from './app-error';
import { textLength } from './text';

/**
 * Imported text can be longer than ours and must stay editable, so text that was `before` may
 * keep its length.
 */
export function allowedLength(max: number, before = ''): number {
  return Math.max(max, textLength(before));
}

/** Refuses text past its limit. */
export function checkLength(text: string, max: number, before = ''): void {
  const allowed = allowedLength(max, before);
  if (textLength(text) > allowed) throw new AppError('common.errors.tooLong', { max: allowed });
}

/** Gives the text trimmed, refusing it when blank or too long. */
export function requireText(text: string, max = Infinity, before = ''): string {
  const trimmed = text.trim();
  if (!trimmed) throw new AppError('common.errors.required');
  checkLength(trimmed, max, before);
  return trimmed;
}
