import { uploadLessonImage } from '@campus/contract/lessons';

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** For each route that takes a file: one that it reads, with the given text in it. */
export const FILES = {
  '/api/imports': (text) =>
    `Date,Weight (kg),Note\n2026-01-13,70,${text}\n2026-01-14,${text},\n${text},70,\n`,
  '/api/console/menus': (text) =>
    `name,portion (g),carbs,sugar,fiber,protein,fat\n${text},100,9,1,1,1,1\nSoup,${text},9,1,1,1,1\n`,
  [uploadLessonImage.path]: (text) => Buffer.concat([PNG, Buffer.from(String(text))]),
};
