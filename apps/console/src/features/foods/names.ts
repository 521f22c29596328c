import type { MenuField, MenuProblem } from '@campus/contract/foods';
import type { Food, FoodKind } from '@campus/domain/foods';
import { language, t } from '@/platform/i18n';
import { figureCell, type Cell } from '@/ui';

export const fieldNames: Record<MenuField, string> = {
  name: t('Name', '이름'),
  nameKo: t('Korean name', '한국어 이름'),
  code: t('Code', '코드'),
  category: t('Category', '분류'),
  portionG: t('Portion (g)', '1회 분량(g)'),
  portion: t('Portion in words', '분량 설명'),
  per: t('Figures are per', '기준량'),
  carbsG: t('Carbohydrate (g)', '탄수화물(g)'),
  sugarG: t('Sugar (g)', '당류(g)'),
  fiberG: t('Fibre (g)', '식이섬유(g)'),
  proteinG: t('Protein (g)', '단백질(g)'),
  fatG: t('Fat (g)', '지방(g)'),
  gi: 'GI',
  giBasis: t('Basis of the GI', 'GI 근거'),
};

export const problemNames: Record<MenuProblem, string> = {
  no_name: t('It has no name', '이름이 없어요'),
  no_portion: t('It has no portion weight', '1회 분량이 없어요'),
  missing: t('A figure is missing', '빠진 수치가 있어요'),
  not_a_number: t('A figure is not a number', '숫자가 아닌 값이 있어요'),
  fibre_over_carbs: t('More fibre than carbohydrate', '식이섬유가 탄수화물보다 많아요'),
  impossible: t('The figures are impossible for this portion', '이 분량에서 나올 수 없는 수치예요'),
  repeated: t('It is in the file twice, with other figures', '다른 수치로 파일에 두 번 나와요'),
  extra_cells: t('More cells than headings', '열 제목보다 칸이 많아요'),
};

export const kindNames: Record<FoodKind, string> = {
  rice: t('Plain rice', '밥'),
  riceDish: t('Rice dish', '덮밥·볶음밥'),
  riceSoup: t('Rice in soup', '국밥'),
  roll: t('Roll', '김밥·초밥'),
  noodles: t('Noodles', '면'),
  porridge: t('Porridge', '죽'),
  stew: t('Stew', '찌개·탕'),
  meat: t('Meat dish', '고기 요리'),
  fish: t('Fish dish', '생선·해물 요리'),
  street: t('Street food', '분식'),
  sandwich: t('Sandwich or burger', '샌드위치·버거'),
  pizza: t('Pizza', '피자'),
  cereal: t('Cereal', '시리얼'),
  soup: t('Soup', '국'),
  vegetable: t('Vegetables', '채소'),
  banchan: t('Side dish', '반찬'),
  potato: t('Potato', '감자·고구마'),
  bread: t('Bread', '빵'),
  pastry: t('Cake or pastry', '케이크·과자빵'),
  fruit: t('Fruit', '과일'),
  snack: t('Snack', '간식'),
  sweet: t('Sweet', '단것'),
  dairy: t('Dairy', '유제품'),
  spread: t('Spread', '잼·소스'),
  soft: t('Soft drink or water', '탄산음료·물'),
  juice: t('Juice', '주스'),
  milk: t('Milk', '우유·두유'),
  coffee: t('Coffee or tea', '커피·차'),
};

export const foodColumns: Record<string, (food: Food) => Cell> = {
  [fieldNames.name]: ({ name, nameKo }) =>
    [...new Set(language === 'ko' ? [nameKo, name] : [name, nameKo])].filter(Boolean).join(' · '),
  [t('Kind', '종류')]: ({ kind }) => kind && kindNames[kind],
  [fieldNames.portionG]: (food) => food.portionG,
  [t('Carbs (g)', '탄수화물(g)')]: ({ carbsG }) => figureCell(carbsG, carbsG.toFixed(1)),
  GI: ({ gi, giEstimate }) => (giEstimate ? figureCell(gi, t(`about ${gi}`, `약 ${gi}`)) : gi),
};
