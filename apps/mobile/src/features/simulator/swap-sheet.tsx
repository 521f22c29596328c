import { eaten } from '@campus/domain/foods';
import type { EatenFood } from '@campus/domain/records';
import { suggestSwaps } from '@campus/domain/simulator';
import { useState, type ReactElement } from 'react';
import { FoodSearch, useCatalogue } from '@/features/foods';
import { t } from '@/platform/i18n';
import { Chips, ListRow, Sheet, Stack, Text } from '@/ui';
import { nameOf } from './run-view';

interface Props {
  items: EatenFood[];
  onSwap: (comparedWith: EatenFood[]) => void;
  onClose: () => void;
}

export function SwapSheet({ items, onSwap, onClose }: Props): ReactElement {
  const swaps = suggestSwaps(items, useCatalogue()?.all() ?? []);
  const [takenOut, setTakenOut] = useState(items.length - 1);
  const swap = (index: number, { food, portions }: EatenFood): void => {
    onSwap(items.map((one, place) => (place === index ? eaten(food, portions) : one)));
    onClose();
  };
  return (
    <Sheet title={t('Swap one item', '하나만 바꿔 보기')} onClose={onClose}>
      <Chips
        label={t('Take out', '뺄 음식')}
        options={items.map((item, value) => ({ value, label: nameOf(item) }))}
        value={takenOut}
        onChange={setTakenOut}
      />
      <FoodSearch
        label={t('Put in', '넣을 음식')}
        onPick={(food) => swap(takenOut, { food, portions: items[takenOut]?.portions ?? 1 })}
      />
      {swaps.length > 0 && (
        <Stack gap={2}>
          <Text bold>{t('Try a swap', '이렇게 바꿔 보세요')}</Text>
          {swaps.map(({ index, item, saving }) => (
            <ListRow
              key={`${index}${item.food.id}`}
              icon="arrowLeftRight"
              title={`${nameOf(items[index])} → ${nameOf(item)}`}
              detail={t(
                `Same amount, peak ${Math.floor(100 * saving)}% lower`,
                `같은 양으로 최고점이 ${Math.floor(100 * saving)}% 낮아져요`,
              )}
              onPress={() => swap(index, item)}
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
