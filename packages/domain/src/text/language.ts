import * as z from 'zod';

export const languages = ['en', 'ko'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Content that ships in every language. */
export type Localized<T = string> = Record<Language, T>;
