import { listFoods, saveFood } from '@campus/contract/foods';
import { withCampusFoods } from '@campus/domain/food-catalogue';
import { categoryOfKind, foodKindSchema, nutrients, type Food } from '@campus/domain/foods';
import { Button, Checkbox, FileButton, TagsInput, Text, TextInput } from '@mantine/core';
import { useMemo, useState, type ReactElement } from 'react';
import { api, newId, useRoute } from '@/platform/api';
import { t } from '@/platform/i18n';
import {
  badgeCell,
  Bilingual,
  Choice,
  DataTable,
  Editor,
  Fields,
  Loaded,
  noText,
  NumberField,
  Page,
  RowButton,
} from '@/ui';
import { MenuImport } from './menu-import';
import { fieldNames, foodColumns, kindNames } from './names';

type Draft = Omit<Food, 'portionG' | (typeof nutrients)[number]>;

// Figures start blank, since unknown is not zero.
const blank = (): Draft => ({
  id: `campus:${newId()}`,
  name: '',
  category: 'main',
  aliases: [],
  portion: noText,

  gi: 55,
  giEstimate: 'the campus',
  source: 'Campus',
});

const FoodEditor = ({ food, onClose }: { food: Draft; onClose: () => void }): ReactElement => (
  <Editor
    title={t('Food', '음식')}
    initial={food}
    schema={saveFood.body}
    save={(body) => api(saveFood, { body })}
    onClose={onClose}
  >
    {(form) => (
      <>
        <Fields>
          <TextInput label={fieldNames.name} {...form.getInputProps('name')} />
          <TextInput
            label={fieldNames.nameKo}
            value={form.values.nameKo ?? ''}
            onChange={({ target }) => form.setFieldValue('nameKo', target.value || undefined)}
          />
          <Choice
            label={fieldNames.category}
            options={{
              main: t('Main', '주식'),
              side: t('Side or snack', '반찬·간식'),
              drink: t('Drink', '음료'),
            }}
            {...form.getInputProps('category')}
          />
          <Choice
            label={t('Kind, for swap suggestions', '종류(바꿔 먹기 추천용)')}
            options={{ '': t('None', '없음'), ...kindNames }}
            value={form.values.kind ?? ''}
            onChange={({ target }) => {
              const kind = foodKindSchema.safeParse(target.value).data;
              form.setValues({ kind, ...(kind && { category: categoryOfKind(kind) }) });
            }}
          />
        </Fields>
        <TagsInput label={t('Other names', '다른 이름')} {...form.getInputProps('aliases')} />
        <Bilingual label={fieldNames.portion} {...form.getInputProps('portion')} />
        <Text c="dimmed" size="sm">
          {t(
            'Per portion. Carbohydrate is without fibre. Saved runs and records keep the figures that they used.',
            '1회 분량 기준이고, 탄수화물은 식이섬유를 뺀 값이에요. 저장된 실행과 기록은 당시 수치를 유지해요.',
          )}
        </Text>
        <Fields>
          {(['portionG', ...nutrients, 'gi'] as const).map((name) => (
            <NumberField key={name} label={fieldNames[name]} {...form.getInputProps(name)} />
          ))}
        </Fields>
        <Checkbox
          label={t('The GI is an estimate', 'GI는 추정값')}
          checked={Boolean(form.values.giEstimate)}
          onChange={({ target }) =>
            form.setFieldValue('giEstimate', target.checked ? 'the campus' : undefined)
          }
        />
        <Checkbox
          label={t('Archived: members no longer find it', '보관: 검색에 나오지 않음')}
          {...form.getInputProps('archived', { type: 'checkbox' })}
        />
      </>
    )}
  </Editor>
);

export default function FoodsPage(): ReactElement {
  const query = useRoute(listFoods);
  const catalogue = useMemo(() => withCampusFoods(query.data?.foods ?? []).reverse(), [query.data]);
  const [editing, setEditing] = useState<Draft>();
  const [menu, setMenu] = useState<File | null>(null);
  const actions = query.data && !menu && (
    <>
      <FileButton
        accept=".csv,.tsv,.txt,.xlsx"
        inputProps={{ 'aria-label': t('Menu file', '메뉴 파일') }}
        onChange={setMenu}
      >
        {(props) => (
          <Button {...props} variant="default">
            {t('Import a menu', '메뉴 가져오기')}
          </Button>
        )}
      </FileButton>
      <Button onClick={() => setEditing(blank())}>{t('New food', '새 음식')}</Button>
    </>
  );
  return (
    <Page title={t('Foods', '음식')} actions={actions}>
      {menu ? (
        <MenuImport file={menu} onClose={() => setMenu(null)} />
      ) : (
        <Loaded query={query}>
          {() => (
            <DataTable
              rows={catalogue}

              columns={{
                ...foodColumns,
                [t('Source', '출처')]: (food) =>
                  food.archived
                    ? badgeCell(t('Archived', '보관됨'))
                    : /^(Menu|Campus)/.test(food.source)
                      ? t('Campus', '캠퍼스')
                      : food.source.split(' ')[0],
              }}
              actions={(food) => <RowButton onClick={() => setEditing(food)} />}
            />
          )}
        </Loaded>
      )}
      {editing && <FoodEditor food={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
