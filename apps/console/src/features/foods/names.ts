import type { MenuField, MenuProblem } from '@campus/contract/foods';
import type { Food } from '@campus/domain/foods';
import { formatNumber, t } from '@/platform/i18n';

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
  repeated: t('It is in the file twice', '파일에 두 번 나와요'),
  extra_cells: t('More cells than headings', '열 제목보다 칸이 많아요'),
};

export const foodColumns: Record<string, (food: Food) => string> = {
  [fieldNames.name]: ({ name, nameKo }) => [...new Set([name, nameKo])].filter(Boolean).join(' · '),
  [fieldNames.portionG]: (food) => formatNumber(food.portionG),
  [fieldNames.carbsG]: (food) => food.carbsG.toFixed(1),
  GI: ({ gi, giEstimate }) => (giEstimate ? t(`${gi} (estimate)`, `${gi}(추정)`) : String(gi)),
};
