import * as z from 'zod';
import type {KeyValueStorage} from '../device/types';

const LANGUAGE_KEY = 'preferences/language';
const APPEARANCE_KEY = 'preferences/appearance';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'es']).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
});

/** Stored unencrypted, so that they also apply when the keychain cannot be opened. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {language: 'system', appearance: 'system'};

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const values = await storage.getMany([LANGUAGE_KEY, APPEARANCE_KEY]);
  return preferencesSchema.parse({
    language: values[LANGUAGE_KEY],
    appearance: values[APPEARANCE_KEY],
  });
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setMany({
    [LANGUAGE_KEY]: preferences.language,
    [APPEARANCE_KEY]: preferences.appearance,
  });
}
