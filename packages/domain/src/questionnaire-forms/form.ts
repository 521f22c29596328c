import type { Level } from '../questionnaires/index.ts';
import type { Localized } from '../text/index.ts';

export interface Item {
  id: string;
  question: Localized;
  /** From least healthy, worth 0 points, to most healthy. */
  options: Localized[];
  /** What to do about a low answer. */
  advice: Localized;
}

export interface Form {
  /** Raise it when an item's meaning changes: scores of different versions are not compared. */
  version: number;
  items: Item[];
  feedback: Record<Level, Localized>;
}

/** `English|한국어`. */
export function both(text: string): Localized {
  const [en = '', ko = ''] = text.split('|');
  return { en, ko };
}

export const scale = (...options: string[]): Localized[] => options.map(both);

export const item = (id: string, options: Localized[], question: string, advice: string): Item => ({
  id,
  options,
  question: both(question),
  advice: both(advice),
});

export const moreDays = scale(
  'Hardly ever|거의 없음',
  '1–2 days|1~2일',
  '3–4 days|3~4일',
  '5 days or more|5일 이상',
);
export const fewerDays = [...moreDays].reverse();
export const moreOften = scale(
  'Rarely|거의 그렇지 않아요',
  'Sometimes|가끔 그래요',
  'Often|자주 그래요',
  'Almost always|거의 늘 그래요',
);
export const lessOften = [...moreOften].reverse();
