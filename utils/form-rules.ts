import { z } from 'zod';

import { AppError, describeError } from './app-error';
import { requireColor } from './color';
import { checkLength, requireText } from './length-rules';

/**
 * Lets a form use a service's own rule: the rule's refusal becomes the message at the field.
 * A rule about several fields names the one that shows it in `path`.
 */
export function withRule<Schema extends z.ZodType>(
  schema: Schema,
  rule: (value: z.output<Schema>) => unknown,
  path: string[] = [],
): Schema {
  return schema.superRefine((value, context) => {
    try {
      rule(value);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      context.addIssue({ code: 'custom', message: describeError(error), path });
    }
  });
}

export function requiredText(max?: number, before?: string): z.ZodString {
  return withRule(z.string(), (text) => requireText(text, max, before));
}

export function limitedText(max: number, before?: string): z.ZodString {
  return withRule(z.string(), (text) => checkLength(text.trim(), max, before));
}

export const colorCode = withRule(z.string(), requireColor);
