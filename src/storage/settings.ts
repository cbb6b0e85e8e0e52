import * as v from 'valibot';
import type {KeyValueStore} from '../services/types';

export const SETTINGS_KEY = 'settings';
export const MIN_FONT_SIZE = 16;
export const MAX_FONT_SIZE = 40;

/** A missing or invalid field takes its default, and the others keep their values. */
const settingsSchema = v.object({
  defaultPronunciation: v.fallback(
    v.picklist(['mandarin', 'cantonese']),
    'mandarin',
  ),
  mandarinNotation: v.fallback(v.picklist(['pinyin', 'zhuyin']), 'pinyin'),
  toneStyle: v.fallback(v.picklist(['marks', 'numbers']), 'marks'),
  toneColours: v.fallback(v.boolean(), false),
  taiwanReadings: v.fallback(v.boolean(), false),
  showChineseDefinition: v.fallback(v.boolean(), true),
  showEnglish: v.fallback(v.boolean(), true),
  hardWordLevel: v.fallback(
    v.picklist(['off', 'rare', 'uncommon', 'most']),
    'off',
  ),
  fontSize: v.fallback(
    v.pipe(
      v.number(),
      v.integer(),
      v.minValue(MIN_FONT_SIZE),
      v.maxValue(MAX_FONT_SIZE),
    ),
    24,
  ),
  pageColour: v.fallback(
    v.picklist(['automatic', 'paper', 'sepia', 'green', 'night']),
    'automatic',
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

/** Returns the defaults if nothing is stored or the stored value is unreadable. */
export async function loadSettings(
  keyValueStore: KeyValueStore,
): Promise<Settings> {
  try {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    return v.parse(settingsSchema, JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
