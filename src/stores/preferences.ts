/** Settings of this device, whoever is signed in. */
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { parseValue, writeValue } from '@/offline/storedValues';
import type { KeyValueStorage } from '@/services/deviceServices';

const THEME_KEY = 'preferences/theme';
const themeSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type ThemePreference = z.infer<typeof themeSchema>;

export class Preferences {
  readonly store = createStore<{ theme: ThemePreference }>(() => ({ theme: 'system' }));

  constructor(private readonly storage: KeyValueStorage) {}

  async loadPreferences(): Promise<void> {
    const [text] = await this.storage.readValues([THEME_KEY]);
    this.store.setState({ theme: themeSchema.parse(parseValue(text)) });
  }

  async setTheme(theme: ThemePreference): Promise<void> {
    this.store.setState({ theme });
    await writeValue(this.storage, THEME_KEY, theme);
  }
}
