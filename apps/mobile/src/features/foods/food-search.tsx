import { foodName, type Food } from '@campus/domain/foods';
import { useState, type ReactElement } from 'react';
import { formatNumber, said, t } from '@/platform/i18n';
import { Caption, Icon, ListRow, Stack, TextField } from '@/ui';
import { useCatalogue, useRecentFoodIds } from './catalogue';

const RESULTS = 8;

function detailOf({ portion, portionG, carbsG, gi, giEstimate }: Food): string {
  const [carbs, grams] = [formatNumber(carbsG), `${formatNumber(portionG)} g`];
  const index = giEstimate ? t(`GI about ${gi} (estimate)`, `GI 약 ${gi}(추정)`) : `GI ${gi}`;
  return [
    [said(portion), grams].filter(Boolean).join(', '),
    t(`${carbs} g carbs`, `탄수화물 ${carbs} g`),
    carbsG >= 1 && index,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function FoodSearch({
  label,
  onPick,
}: {
  label: string;

  onPick: (food: Food) => void;
}): ReactElement {
  const catalogue = useCatalogue();
  const recent = useRecentFoodIds();
  const [query, setQuery] = useState('');
  const found = query.trim() ? catalogue?.search(query, recent, RESULTS) : [];
  const pick = (food: Food | undefined): void => {
    if (!food) return;
    setQuery('');
    onPick(food);
  };
  return (
    <Stack gap={2}>
      <TextField
        label={label}
        placeholder={t('Gimbap, banana, cola…', '김밥, 바나나, ㄱㅂ…')}

        autoCorrect={false}

        maxLength={60}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => pick(found?.[0])}
      />
      {found?.map((food) => (
        <ListRow
          key={food.id}
          title={said(foodName(food))}
          detail={detailOf(food)}
          onPress={() => pick(food)}
        >
          <Icon name="plus" color="action" />
        </ListRow>
      ))}
      {query.trim() !== '' && found?.length === 0 && (
        <Caption>
          {t(
            'Nothing found. Try a simpler word, or a similar food.',
            '찾지 못했어요. 더 간단한 말이나 비슷한 음식으로 찾아보세요.',
          )}
        </Caption>
      )}
    </Stack>
  );
}
