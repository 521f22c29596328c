import { inLanguage, type Language, type Localized } from '@campus/domain/text';

const KEY = 'campus-health:staff-language';

/** Fixed for the page's life, so `t` can be called anywhere. */
export const language: Language = (localStorage.getItem(KEY) ?? navigator.language).startsWith('ko')
  ? 'ko'
  : 'en';

export function switchLanguage(): void {
  localStorage.setItem(KEY, language === 'en' ? 'ko' : 'en');
  location.reload();
}

export const t = (en: string, ko: string): string => (language === 'ko' ? ko : en);

export const said = (text: Localized): string => inLanguage(text, language);

export const formatNumber = (value: number): string => value.toLocaleString(language);

export const formatDays = (first: string, last: string): string =>
  new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' }).formatRange(
    new Date(first),
    new Date(last),
  );

export const formatMonth = (month: string): string =>
  new Date(`${month}-01`).toLocaleDateString(language, { year: 'numeric', month: 'long', timeZone: 'UTC' });

export const formatMoment = (instant: number): string =>
  new Date(instant).toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short' });
