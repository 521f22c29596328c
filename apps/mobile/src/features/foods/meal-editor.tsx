import { eaten, foodName } from '@campus/domain/foods';
import type { EatenFood } from '@campus/domain/records';
import type { ReactElement } from 'react';
import { formatNumber, said, t } from '@/platform/i18n';
import { IconButton, ListRow, Row, Stack, Text } from '@/ui';
import { FoodSearch } from './food-search';

const [STEP, MAX_PORTIONS, MAX_FOODS] = [0.5, 20, 30];

export function MealEditor({
  value,
  onChange,
}: {
  value: EatenFood[];
  onChange: (meal: EatenFood[]) => void;
}): ReactElement {
  const setPortions = (index: number, portions: number): void =>
    onChange(
      value.flatMap((item, place) =>
        place !== index
          ? [item]
          : portions > 0
            ? [{ ...item, portions: Math.min(MAX_PORTIONS, portions) }]
            : [],
      ),
    );
  return (
    <Stack gap={2}>
      {value.map(({ food, portions }, index) => {
        const name = said(foodName(food));
        return (
          <ListRow key={index} title={name} detail={`${formatNumber(food.portionG * portions)} g`}>
            <Row gap={0}>
              <IconButton
                icon={portions > STEP ? 'minus' : 'trash'}
                color="action"
                label={
                  portions > STEP ? t(`Less ${name}`, `${name} 줄이기`) : t(`Remove ${name}`, `${name} 빼기`)
                }
                onPress={() => setPortions(index, portions - STEP)}
              />
              <Text bold centered style={{ minWidth: 40 }}>{`×${formatNumber(portions, 2)}`}</Text>
              <IconButton
                icon="plus"
                color="action"
                label={t(`More ${name}`, `${name} 늘리기`)}
                onPress={() => setPortions(index, portions + STEP)}
              />
            </Row>
          </ListRow>
        );
      })}
      {value.length < MAX_FOODS && (
        <FoodSearch
          label={t('Add a food', '음식 추가')}
          onPick={(food) => onChange([...value, eaten(food)])}
        />
      )}
    </Stack>
  );
}
