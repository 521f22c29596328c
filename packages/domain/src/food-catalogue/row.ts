import type { FoodKind } from '../foods/index.ts';

export const portionNames = {
  bowl: { en: '1 bowl', ko: '1그릇' },
  roll: { en: '1 roll', ko: '1줄' },
  piece: { en: '1 piece', ko: '1개' },
  plate: { en: '1 plate', ko: '1접시' },
  dish: { en: '1 side dish', ko: '반찬 1접시' },
  cup: { en: '1 cup', ko: '1컵' },
  can: { en: '1 can or large glass', ko: '1캔 또는 큰 잔' },
  handful: { en: '1 handful', ko: '한 줌' },
  bag: { en: '1 small pack', ko: '작은 1봉' },
  slice: { en: '1 slice', ko: '1조각' },
  spoon: { en: '1 spoonful', ko: '1큰술' },
};

/** Nutrients are per 100 g, as in the source. `giFrom` is empty for a published GI, else `group` or an analogue's code. */
export type CatalogueRow = [
  code: string,
  en: string,
  ko: string,
  kind: FoodKind,
  portion: keyof typeof portionNames,
  grams: number,
  availableCarbs: number,
  sugar: number,
  fibre: number,
  protein: number,
  fat: number,
  gi: number,
  giFrom: string,
  aliases: string,
  plain?: true,
];
