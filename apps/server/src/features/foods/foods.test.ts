import { readFileSync } from 'node:fs';
import { foods, importMenu, saveFood } from '@campus/contract/foods';
import { bundledFoods, withCampusFoods } from '@campus/domain/food-catalogue';
import { indexFoods } from '@campus/domain/food-search';
import { eaten, foodSchema } from '@campus/domain/foods';
import { suggestSwaps } from '@campus/domain/simulator';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { csvTable } from '../../platform/files/table.ts';
import { campusForTest, upload } from '../../testing/index.ts';
import { readMenu } from './menu.ts';

const { REFERENCE_DIR } = process.env;
const reference = (name) => readFileSync(`${REFERENCE_DIR}/food/${name}.csv`, 'utf8');

test('a menu as Excel saves it is previewed, stored and synced, and an archived food is not found', async () => {
  const campus = await campusForTest();
  const [{ api, headers }, device] = [await campus.staff(), await (await campus.member()).device()];
  const menu =
    '이번 주 식단;;;;;;\n\n메뉴;중량(g);탄수화물(g);당류(g);식이섬유(g);단백질(g);지방(g)\n북관 덮밥;400;80,5;6;5;20;12\n빈칸;100;;1;1;1;1\n';
  const found = async (query) =>
    indexFoods(
      withCampusFoods((await device.sync().then(() => device.store.list(foods))).map(({ data }) => data)),
    )(query);
  expect((await upload(campus, headers, importMenu.path, menu)).json()).toMatchObject({
    accepted: 1,
    errors: [{ row: 5, name: '빈칸', problem: 'missing', heading: '탄수화물(g)' }],
  });
  expect(await found('북관')).toEqual([]);
  await upload(campus, headers, `${importMenu.path}?store=yes`, menu);
  const [bowl] = await found('북관');
  expect(bowl).toMatchObject({ carbsG: 75.5, giEstimate: expect.any(String) });
  await api(saveFood, { body: { ...bowl, archived: true } });
  expect(await found('북관')).toEqual([]);
});

const HEADINGS = 'Name;Portion (g);Carbohydrate (g);Sugar (g);Protein (g);Fat (g)';
const menuOf = (...sheets) =>
  readMenu(
    sheets.map((sheet) => csvTable(sheet)),
    {},
  );

test.each([
  ['thousands commas', `${HEADINGS}\nParty ramen;1,250;160.5;8;30;41`],
  ['thousands points', `${HEADINGS}\nParty ramen;1.250;160,5;8;30;41`],
  ['thousands spaces', `${HEADINGS}\nParty ramen;1\u202f250;160,5;8;30;41`],
  ['exponents', `${HEADINGS}\nParty ramen;1.25E+03;1.605E+02;8;30;41`],
  ['other units', `${HEADINGS.replace('(g)', '(kg)')}\nParty ramen;1,25;160.5 g;8,000 mg;30;41`],
  ['odd spaces', `${HEADINGS}\n"Party\u00a0\n ramen";1250;160.5;8;30;41`],
  [
    'units, totals and repeats',
    `${HEADINGS}\n;g;g;g;g;g\n${`Party ramen;1250;160.5;8;30;41\n${HEADINGS}\n`.repeat(2)}Total;2500;321;16;60;82`,
  ],
])('a menu with %s reads as a clean one', (_, text) => {
  const { foods: read, preview } = menuOf(text);
  expect(read).toEqual(menuOf(`${HEADINGS}\nParty ramen;1250;160.5;8;30;41`).foods);
  expect([read[0].portionG, preview.errors]).toEqual([1250, []]);
});

test('every sheet is read, and a food named for its kind gets swaps', () => {
  const { foods: read } = menuOf(
    `${HEADINGS}\n북관 콜라;355;39;39;0;0\nCoffee cake;80;40;20;4;12`,
    `Tuesday\n${HEADINGS}\n순대국밥;600;70;3;30;15\nSpecial;300;30;3;9;9`,
  );
  expect(read.map(({ kind, category }) => [kind, category])).toEqual([
    ['soft', 'drink'],
    ['pastry', 'side'],
    ['riceSoup', 'main'],
    [undefined, 'main'],
  ]);
  expect(suggestSwaps([eaten(read[0])], withCampusFoods(read))[0].item.food).toMatchObject({
    category: 'drink',
    carbsG: 0,
  });
});

test.skipIf(!REFERENCE_DIR)('every bundled food agrees with its source', () => {
  const sources = new Map(
    ['fndds_foods', 'mfds_korean_dishes'].flatMap((name) =>
      parse(reference(name), { columns: true, bom: true }).map((row) => [row.code, row]),
    ),
  );
  const byName = new Map([...sources.values()].map((row) => [row.name, row]));
  for (const food of bundledFoods) {
    const row = sources.get(foodSchema.parse(food).source.split(' ')[1]);
    const per = (grams) => expect.closeTo((grams * food.portionG) / 100, 1);
    expect(food).toMatchObject({
      carbsG: per(row.carbs_g - row.fiber_g),
      sugarG: per(row.sugar_g),
      fiberG: per(row.fiber_g),
      proteinG: per(row.protein_g),
      fatG: per(row.fat_g),
      gi: Math.round((row.gi ? row : (byName.get(food.giEstimate ?? '') ?? { gi: 0 })).gi),
    });
    expect(food.giEstimate !== undefined, food.name).toBe(
      row.gi ? row.gi_basis.startsWith('ESTIMATE') : food.carbsG > 0 || food.gi > 0,
    );
  }
});

test.skipIf(!REFERENCE_DIR)(
  'the national tables import per 100 g, and impossible rows are refused by name',
  () => {
    const [usda, mfds] = ['fndds_foods', 'mfds_korean_dishes'].map((name) =>
      readMenu([csvTable(reference(name))], {}),
    );
    expect(usda.foods.find(({ name }) => name === 'Milk, whole')).toMatchObject({
      category: 'drink',
      portionG: 244,
      carbsG: expect.closeTo(11.3, 1),
      gi: 27,
      giEstimate: undefined,
    });
    expect(usda.foods.find(({ name }) => name === 'Sports drink, NFS')).toMatchObject({
      giEstimate: expect.any(String),
      gi: expect.toSatisfy((gi) => gi > 0),
    });
    expect(usda.preview.accepted).toBeGreaterThan(5200);
    expect(mfds.foods.find(({ name }) => name === '비빔밥 약초')).toMatchObject({
      portionG: 400,
      carbsG: 69.4,
      giEstimate: expect.any(String),
    });
    expect(mfds.preview.accepted + mfds.preview.refused).toBe(3185);
    expect([...usda.preview.errors, ...mfds.preview.errors]).toContainEqual(
      expect.objectContaining({ problem: 'fibre_over_carbs', name: expect.stringMatching(/./) }),
    );
  },
);
