import { inLanguage, type Language, type Localized } from '@campus/domain/text';
import { getLocales } from 'expo-localization';
import { observable } from '../observable';
import { readDeviceValue, writeDeviceValue } from '../storage/device-values';

const KEY = 'language';
const systemLanguage = (): Language => (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en');

export const chosenLanguage = (): Language | undefined => readDeviceValue<Language>(KEY);

/** The layouts draw their screens afresh when this changes, so `t` needs no hook. */
export const language = observable(chosenLanguage() ?? systemLanguage());

/** Undefined follows the device. */
export function chooseLanguage(choice: Language | undefined): void {
  writeDeviceValue(KEY, choice);
  language.set(choice ?? systemLanguage());
}

/** Text in both languages, so that a missing translation does not compile. Call it while rendering, not on import. */
export const t = (en: string, ko: string): string => (language.get() === 'ko' ? ko : en);

/** Content from the rules, or from staff. */
export const said = (text: Localized | string): string => inLanguage(text, language.get());
