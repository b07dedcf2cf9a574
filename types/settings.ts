import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MEMBER_WORDS = ['members', 'alters', 'headmates', 'parts', 'custom'] as const;

export const APPEARANCES = ['device', 'light', 'dark'] as const;

/** Only changed settings are stored, so a new one needs a default here and no migration. */
export const settingsSchema = z.object({
  firstLaunchDone: z.boolean().default(false),
  language: z.enum(LANGUAGES).default('en'),
  memberWord: z.enum(MEMBER_WORDS).default('members'),
  customWordSingular: z.string().default(''),
  customWordPlural: z.string().default(''),
  /** ISO 3166 alpha-2, or empty while none is chosen. */
  country: z.string().default(''),
  font: z.enum(['system', 'dyslexic']).default('system'),
  appearance: z.enum(APPEARANCES).default('device'),
  highContrast: z.boolean().default(false),
  biometricLock: z.boolean().default(false),
  lockScreenActivity: z.boolean().default(false),
  showNamesWhileLocked: z.boolean().default(false),
  weatherEnabled: z.boolean().default(false),
  calendarEnabled: z.boolean().default(false),
  calendarIds: z.array(z.string()).default([]),
  lastBackupAt: z.number().nullable().default(null),
  lastExportAt: z.number().nullable().default(null),
  /** When the user was last told to make an export: at first launch, or by the line on Home. */
  exportAdvisedAt: z.number().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export type WordingSettings = Pick<
  Settings,
  'language' | 'memberWord' | 'customWordSingular' | 'customWordPlural'
>;

/** What an export carries: everything but the lock and what has happened on this device. */
export const portableSettingsSchema = settingsSchema.omit({
  biometricLock: true,
  showNamesWhileLocked: true,
  firstLaunchDone: true,
  lastBackupAt: true,
  lastExportAt: true,
  exportAdvisedAt: true,
});
export type PortableSettings = z.infer<typeof portableSettingsSchema>;
