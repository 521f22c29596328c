import * as z from 'zod';

export const languages = ['en', 'ko'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Content that ships in every language. */
export type Localized<T = string> = Record<Language, T>;

/** Text that staff write. One language may be left empty, and its readers then get the other. */
export function bilingualSchema(maxLength: number): z.ZodType<Localized, Localized> {
  const text = z.string().trim().max(maxLength);
  return z
    .object({ en: text, ko: text })
    .refine(({ en, ko }) => en !== '' || ko !== '', 'Write this in at least one language');
}

export const inLanguage = (text: Localized | string, language: Language): string =>
  typeof text === 'string' ? text : text[language] || text.en || text.ko;
