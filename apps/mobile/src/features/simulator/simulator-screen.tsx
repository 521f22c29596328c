import { measurements } from '@campus/contract/records';
import { simulatorRuns } from '@campus/contract/simulator';
import type { EatenFood } from '@campus/domain/records';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { MealEditor } from '@/features/foods';
import { newId, useGrowingRows, useRow, useStore } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import {
  attempt,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  removeWithUndo,
  Row,
  Screen,
  space,
  Stack,
  Text,
} from '@/ui';
import { nameOf, RunView, swapOf, type Run } from './run-view';
import { SwapSheet } from './swap-sheet';

function SavedRuns({ onOpen }: { onOpen: (id: string, run: Run) => void }): ReactElement | null {
  const store = useStore();
  const { data: runs, more } = useGrowingRows(simulatorRuns);
  const [shown, setShown] = useState(5);
  if (runs.length === 0) return null;
  return (
    <Card title={t('Saved runs', '저장된 실행')}>
      {runs.slice(0, shown).map((row) => {
        const title = row.data.items.map(nameOf).join(', ');
        return (
          <Row key={row.id}>
            <Stack grow>
              <ListRow
                title={title}
                detail={[
                  formatWhen(row.data.createdAt, 'moment'),
                  row.data.comparedWith && swapOf(row.data).join(' → '),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => onOpen(row.id, row.data)}
              />
            </Stack>
            <IconButton
              icon="trash"
              color="muted"
              label={t(`Delete ${title}`, `${title} 삭제`)}
              onPress={() => removeWithUndo(store, simulatorRuns, row)}
            />
          </Row>
        );
      })}
      {runs.length > shown && (
        <Button
          kind="plain"
          label={t('Show more', '더 보기')}
          onPress={() => {
            setShown(shown + 20);
            more();
          }}
        />
      )}
    </Card>
  );
}

function Simulator({ eatenMeal }: { eatenMeal: EatenFood[] | undefined }): ReactElement {
  const store = useStore();
  const [meal, setMeal] = useState(eatenMeal ?? []);
  const [shown, setShown] = useState<{ id: string; run: Run } | undefined>(
    () => eatenMeal && { id: newId(), run: { items: eatenMeal } },
  );
  const [swapping, setSwapping] = useState(false);
  const show = (id: string, run: Run): void => {
    setMeal(run.items);
    setShown({ id, run });
  };
  const save = (id: string, run: Run): void => {
    show(id, run);
    attempt(store.put(simulatorRuns, id, { ...run, createdAt: store.now() }));
  };
  const footer = shown ? (
    <Button icon="arrowLeftRight" label={t('Compare', '비교하기')} onPress={() => setSwapping(true)} />
  ) : (
    <Button
      icon="activity"
      label={t('Run', '실행')}
      disabled={meal.length === 0}
      onPress={() => save(newId(), { items: meal })}
    />
  );
  return (
    <Screen key={shown?.id} title={t('Simulator', '시뮬레이터')} footer={footer}>
      {shown && (
        <Card gap={0} style={{ paddingVertical: space(1), paddingRight: space(1) }}>
          <Row>
            <Text bold style={{ flex: 1 }}>
              {meal.map(nameOf).join(', ')}
            </Text>
            <IconButton
              icon="pencil"
              color="action"
              label={t('Change the meal', '식사 바꾸기')}
              onPress={() => setShown(undefined)}
            />
          </Row>
          {shown.run.comparedWith && (
            <Row>
              <Text style={{ flex: 1 }}>
                {t(
                  `Comparing ${swapOf(shown.run).join(' with ')}`,
                  `${swapOf(shown.run).join(' → ')} 비교 중`,
                )}
              </Text>
              <IconButton
                icon="x"
                color="action"
                label={t('Stop comparing', '비교 그만하기')}
                onPress={() => save(shown.id, { items: meal })}
              />
            </Row>
          )}
        </Card>
      )}
      <Notice
        text={t(
          'This is an educational model, not a measurement. It shows direction, and predicts nobody’s blood sugar.',
          '측정값이 아닌 교육용 모델이에요. 경향을 보여 줄 뿐 개인의 혈당을 예측하지 않아요.',
        )}
      />
      {shown ? (
        <RunView run={shown.run} />
      ) : (
        <>
          <Card title={t('Your meal', '내 식사')}>
            <MealEditor value={meal} onChange={setMeal} />
            {meal.length === 0 && (
              <EmptyState
                icon="utensils"
                title={t(
                  'Add a food to see the three hours after a meal',
                  '음식을 추가하면 식후 3시간의 변화를 볼 수 있어요',
                )}
              />
            )}
          </Card>
          <SavedRuns onOpen={show} />
        </>
      )}
      {shown && swapping && (
        <SwapSheet
          items={meal}
          onSwap={(comparedWith) => save(shown.id, { items: meal, comparedWith })}
          onClose={() => setSwapping(false)}
        />
      )}
    </Screen>
  );
}

export default function SimulatorScreen(): ReactElement {
  const { record: id } = useLocalSearchParams<{ record?: string }>();
  const record = useRow(measurements, id).data;
  const eatenMeal = record?.type === 'diet' && record.foods.length > 0 ? record.foods : undefined;
  return usePreferences().hideWeightAndDiet ? (
    <Redirect href="/" />
  ) : (
    <Simulator key={eatenMeal && id} eatenMeal={eatenMeal} />
  );
}
