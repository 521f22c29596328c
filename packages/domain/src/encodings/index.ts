import type { Localized } from '../text/index.ts';

/** What Excel saves a plain CSV in, by the computer's language. The bytes of a short file fit several. */
export const encodings = ['windows-949', 'windows-1252', 'shift_jis', 'gbk', 'utf-8'] as const;
export type Encoding = (typeof encodings)[number];

export const encodingNames: Record<Encoding, Localized> = {
  'windows-949': { en: 'Korean (CP949)', ko: '한국어(CP949)' },
  'windows-1252': { en: 'English or Western European', ko: '영어, 서유럽 언어' },
  shift_jis: { en: 'Japanese', ko: '일본어' },
  gbk: { en: 'Simplified Chinese', ko: '중국어 간체' },
  'utf-8': { en: 'Unicode with damaged letters', ko: '일부 글자가 깨진 유니코드' },
};

export const encodingQuestion: Localized = {
  en: 'In which language was the file saved?',
  ko: '어떤 언어로 저장한 파일인가요?',
};
