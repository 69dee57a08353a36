import { z } from 'zod';

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 36;

const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  fontId: z.int().min(1).max(8),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  showsDiacritics: z.boolean(),
  showsVerseNumbers: z.boolean(),
  hasCompletedOnboarding: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  fontId: 1,
  fontSize: 20,
  showsDiacritics: true,
  showsVerseNumbers: true,
  hasCompletedOnboarding: false,
};
