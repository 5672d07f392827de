import { LANGUAGES, type Language } from '@/constants/languages';
import type { Settings } from '../model';

export type DeviceLocale = Readonly<{
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}>;

const languageOf = ({ languageTag }: DeviceLocale): Language | undefined =>
  LANGUAGES.find((language) => language === languageTag.split('-')[0]);

/** The first of the device's languages that the app speaks. */
export const systemLanguage = (device: readonly DeviceLocale[]): Language =>
  device.map(languageOf).find(Boolean) ?? 'en';

/** The device's region refines the formats (en-IN, de-CH) when the device speaks the chosen language. */
export function resolveLocale(
  choice: Settings['language'],
  device: readonly DeviceLocale[],
): { language: Language; locale: string } {
  const language = choice === 'system' ? systemLanguage(device) : choice;
  const region = device.find((locale) => languageOf(locale) === language)?.regionCode;
  return { language, locale: region ? `${language}-${region}` : language };
}
