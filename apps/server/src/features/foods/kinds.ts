import type { FoodKind } from '@campus/domain/foods';

/** English words and Korean endings, by kind. */
const WORDS: Record<FoodKind, [english: string, korean: string]> = {
  riceSoup: ['gukbap|rice soup', '국밥'],
  riceDish: [
    'rice bowl|fried rice|curry rice|bibimbap|risotto',
    '덮밥|볶음밥|비빔밥|컵밥|라이스|리소토|리조또',
  ],
  roll: ['gimbap|kimbap|sushi', '김밥|초밥|주먹밥'],
  rice: ['(white|brown|steamed|multigrain|barley) rice', '쌀밥|현미밥|잡곡밥|보리밥|흑미밥|공기밥|공깃밥'],
  noodles: ['noodle|ramen|ramyeon|udon|pasta|spaghetti|pho|soba', '면|국수|우동|짬뽕|파스타|스파게티|소바'],
  porridge: ['porridge|congee|oatmeal', '죽'],
  stew: ['stew|jjigae', '찌개|전골|탕'],
  meat: ['cutlet|steak|bulgogi|fried chicken', '돈가스|돈까스|불고기|갈비|치킨|스테이크'],
  fish: ['(grilled|baked|fried) (fish|salmon|mackerel)', '(생선|고등어|삼치|갈치|연어)(구이|조림)'],
  street: ['tteokbokki|dumpling|corn dog', '떡볶이|만두|순대|핫도그'],
  sandwich: ['sandwich|\\w*burger|wrap|burrito', '샌드위치|버거'],
  pizza: ['pizza', '피자'],
  cereal: ['cereal|granola|muesli', '시리얼|그래놀라'],
  soup: ['soup|broth', '국|수프|스프'],
  vegetable: ['salad', '샐러드|나물'],
  banchan: ['kimchi', '김치|깍두기|무침|장아찌'],
  potato: ['potato|fries', '감자|고구마|감자튀김'],
  bread: ['bread|bagel|toast', '식빵|베이글|토스트'],
  pastry: ['cake|muffin|croissant|doughnut|donut|scone', '케이크|머핀|크루아상|도넛|스콘|빵'],
  fruit: ['fruit( cup)?|apple|banana|orange', '과일|사과|바나나|귤'],
  snack: ['chips|crisps|cracker|popcorn', '칩|과자|팝콘'],
  sweet: ['cookie|candy|ice cream', '쿠키|사탕|아이스크림|초콜릿'],
  dairy: ['yogh?urt', '요거트|요구르트'],
  spread: ['jam', '잼'],
  soft: ['cola|soda|lemonade|water', '콜라|사이다|에이드|생수|탄산수'],
  juice: ['juice|smoothie', '주스|스무디'],
  milk: ['milk', '우유|두유'],
  coffee: ['coffee|latte|americano|cappuccino|tea', '커피|라떼|라테|아메리카노|차'],
};

const PATTERNS = Object.entries(WORDS).map(([kind, [english, korean]]) => ({
  kind: kind as FoodKind,
  pattern: new RegExp(`(\\b(${english})(e?s)?|${korean})$`, 'i'),
}));

/** In both languages a dish's last word says what it is: coffee cake is a cake. What follows a comma or "with" is detail. */
export function guessKind(name: string): FoodKind | undefined {
  const dish = name.split(/[,(_]| with /)[0]?.trim() ?? '';
  return PATTERNS.find(({ pattern }) => pattern.test(dish))?.kind;
}
