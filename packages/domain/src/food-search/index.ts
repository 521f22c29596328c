import { distance } from 'fastest-levenshtein';
import type { Food } from '../foods/index.ts';

const ONLY_INITIALS = /^[\u1100-\u1112 ]+$/;
const RANK = { exact: 0, start: 1, words: 2, inside: 3, typo: 4 };

/** Decomposing splits Hangul into its letters, so that a half-typed syllable matches, and takes accents off. */
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f']/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const sorted = (word: string): string => [...word].sort().join('');

function isSlipFor(typed: string, word: string): boolean {
  const allowed = typed.length >= 7 ? 2 : typed.length >= 4 ? 1 : 0;
  if (allowed === 0 || word.length < typed.length - allowed) return false;
  if (word.length - typed.length <= allowed && distance(typed, word) <= allowed) return true;
  const start = word.slice(0, typed.length);
  // Two swapped letters are two edits, but one slip.
  return (
    typed[0] === word[0] &&
    distance(typed, start) <= 2 &&
    (distance(typed, start) <= 1 || sorted(typed) === sorted(start))
  );
}

interface Entry {
  food: Food;
  /** Every name and alias without its spaces, each between bars. */
  names: string;
  initials: string;
  /** Every word, each after a space. */
  words: string;
}

export type FoodSearch = (query: string, recentIds?: readonly string[], limit?: number) => Food[];

/** Best matches first; among equals, recent foods, then staples, then short names. Archived foods are not found. */
export function indexFoods(foods: readonly Food[]): FoodSearch {
  const byWord = new Map<string, Entry[]>();
  const entries = foods
    .filter(({ archived }) => !archived)
    .sort((a, b) => Number(b.plain ?? false) - Number(a.plain ?? false) || a.name.length - b.name.length)
    .map((food): Entry => {
      const texts = [food.name, food.nameKo ?? '', ...food.aliases].map(fold).filter(Boolean);
      const names = `|${texts.join('|').replaceAll(' ', '')}|`;
      const entry = {
        food,
        names,
        initials: names.replace(/[^\u1100-\u1112|]/g, ''),
        words: ` ${texts.join(' ')}`,
      };
      for (const word of new Set(entry.words.split(' ')))
        if (!byWord.get(word)?.push(entry)) byWord.set(word, [entry]);
      return entry;
    });

  return (query, recentIds = [], limit = 20) => {
    const text = fold(query);
    const joined = text.replaceAll(' ', '');
    const terms = text.split(' ').slice(0, 6);
    const [exact, start, wordStarts] = [`|${joined}|`, `|${joined}`, terms.map((term) => ` ${term}`)];
    const field = ONLY_INITIALS.test(text) ? 'initials' : 'names';
    const recent = new Set(recentIds);
    const ranked: Food[][] = Array.from({ length: 2 * (RANK.typo + 1) }, () => []);
    const place = (rank: number, { food }: Entry): unknown =>
      ranked[2 * rank + Number(!recent.has(food.id))]?.push(food);

    for (const entry of entries) {
      if (entry[field].includes(joined)) {
        const names = entry[field];
        place(
          names.includes(exact)
            ? RANK.exact
            : names.includes(start)
              ? RANK.start
              : entry.words.includes(` ${text}`)
                ? RANK.words
                : RANK.inside,
          entry,
        );
      } else if (terms.length > 1 && wordStarts.every((term) => entry.words.includes(term)))
        place(RANK.words, entry);
    }
    if (ranked.every((list) => list.length === 0)) {
      const matches = terms.map((term) => {
        const near = new Set<Entry>();
        for (const [word, holders] of byWord)
          if (word.startsWith(term) || isSlipFor(term, word)) for (const entry of holders) near.add(entry);
        return near;
      });
      for (const entry of entries) if (matches.every((near) => near.has(entry))) place(RANK.typo, entry);
    }
    return ranked.flatMap((list) => list.slice(0, limit)).slice(0, limit);
  };
}
