import { menuFields, type MenuChoices, type MenuField } from '@campus/contract/foods';
import type { FoodItem } from '@campus/domain/foods';
import { plainHeading } from '../../platform/files/table.ts';

/** For each field, patterns in order of preference. */
const HEADINGS: Record<MenuField, RegExp[]> = {
  name: [/^(name(en)?|englishname|food(name)?|item|dish|menu|description|영문명)$/],
  nameKo: [/^(nameko|koreanname|식품명|음식명?|메뉴명?|이름)$/],
  code: [/^((food)?code|id|식품코드|코드)$/],
  category: [/category(ko)?$|분류명?$|^(구분|type)$/],
  portionG: [
    /^householdportiong$/,
    /^((default)?(portion|serving)(size|weight|amount)?g|servingamount|(portion|serving)(size|weight)|weight|grams|(식품)?중량|1회제공량|제공량|1인분량?)$/,
    /^(portion|serving)$/,
  ],
  portion: [/^(householdportion|portionname|제공단위)$/],
  per: [/^(per|basis|영양성분함량기준량|기준량)$/],
  carbsG: [/^((total|available|net)?carb(s|ohydrates?)?g?|탄수화물g?)$/],
  sugarG: [/^((total)?sugars?g?|당류?g?)$/],
  fiberG: [/^((dietary)?fib(er|re)g?|(식이)?섬유g?)$/],
  proteinG: [/^(proteing?|단백질g?)$/],
  fatG: [/^((total)?fatg?|지방g?)$/],
  gi: [/^(gi|glyca?emicindex|혈당지수)$/],
  giBasis: [/^gibasis$/],
};

export function matchColumns(headings: string[]): number[] {
  const plain = headings.map(plainHeading);
  return menuFields.map(
    (field) =>
      HEADINGS[field]
        .map((pattern) => plain.findIndex((heading) => pattern.test(heading)))
        .find((index) => index >= 0) ?? -1,
  );
}

/** The preview shows these, and the operator can change them. National tables count per 100 g, and labels count fibre as carbohydrate. */
export function guessChoices(headings: string[]): Required<MenuChoices> {
  const columns = matchColumns(headings);
  const isPer100 =
    columns[menuFields.indexOf('per')] !== -1 || headings.some((heading) => /100\s*g|wweia/i.test(heading));
  const isAvailable = /available|net/i.test(headings[columns[menuFields.indexOf('carbsG')] ?? -1] ?? '');
  return {
    columns: columns.join(),
    basis: isPer100 ? '100g' : 'portion',
    carbs: isAvailable ? 'withoutFibre' : 'withFibre',
  };
}

export function categoryOf(written: string): FoodItem['category'] {
  if (
    /drink|beverage|juice|coffee|\btea\b|\bmilk\b(?!.*dessert)|water|smoothie|\b(beer|wine|liquor)\b|음료|^차/i.test(
      written,
    )
  )
    return 'drink';
  return /side|snack|dessert|fruit|vegetable|salad|cake|cookie|candy|chips|bread|nuts|반찬|간식|후식|김치|나물|무침|절임|젓갈|양념|과자|빙과/i.test(
    written,
  )
    ? 'side'
    : 'main';
}
