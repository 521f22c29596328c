import { categoryOfKind, perPortion, type Food } from '../foods/index.ts';
import { analogues } from './analogues.ts';
import { everyday } from './everyday.ts';
import { korean } from './korean.ts';
import { portionNames, type CatalogueRow } from './row.ts';

const foodFrom =
  (source: string) =>
  ([
    code,
    name,
    nameKo,
    kind,
    portion,
    portionG,
    carbsG,
    sugarG,
    fiberG,
    proteinG,
    fatG,
    gi,
    giFrom,
    aliases,
    plain,
  ]: CatalogueRow): Food => ({
    id: `${source.toLowerCase()}:${code}`,
    name,
    nameKo,
    kind,
    gi,
    plain,
    portionG,
    category: categoryOfKind(kind),
    aliases: aliases ? aliases.split(',') : [],
    portion: portionNames[portion],
    ...perPortion({ carbsG, sugarG, fiberG, proteinG, fatG }, portionG / 100),
    giEstimate: giFrom ? (analogues[giFrom] ?? 'its food group') : undefined,
    source: `${source} ${code}`,
  });

export const bundledFoods: Food[] = [...everyday.map(foodFrom('FNDDS')), ...korean.map(foodFrom('MFDS'))];

/** A campus's own foods, and its changes to bundled ones, on top of the bundled catalogue. */
export const withCampusFoods = (campus: readonly Food[]): Food[] => [
  ...new Map([...bundledFoods, ...campus].map((food) => [food.id, food])).values(),
];
