import { responses } from '@campus/contract/questionnaires';
import { forms, scoreResponse } from '@campus/domain/questionnaire-forms';
import { categoryNames, categorySchema, type Category } from '@campus/domain/questionnaires';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/platform/action';
import { newId, useDraft, useStore } from '@/platform/data';
import { said, t } from '@/platform/i18n';
import { Button, Caption, Card, Failure, ProgressBar, RadioList, Screen } from '@/ui';
import { focusFirstProblem } from '@/ui/focus';

function Questionnaire({ category }: { category: Category }): ReactElement {
  const store = useStore();
  const { items, version } = forms[category];
  const draft = useDraft<Record<string, number>>(`questionnaire:${category}:${version}`, {});
  const [attempted, setAttempted] = useState(false);
  const open = items.flatMap(({ id }, index) => (draft.value[id] === undefined ? [index + 1] : []));
  const submitting = useAction(async () => {
    setAttempted(true);
    const response = scoreResponse(category, draft.value, store.now());
    if (!response) return focusFirstProblem();
    await store.put(responses, newId(), response);
    draft.clear();
    router.replace('/report');
  });
  return (
    <Screen
      title={said(categoryNames[category])}
      parent="/health"
      loading={draft.isLoading}
      footer={
        <>
          <Failure
            text={
              attempted && open.length > 0
                ? t(`Still to answer: ${open.join(', ')}`, `아직 답하지 않은 문항: ${open.join(', ')}`)
                : submitting.error
            }
          />
          <ProgressBar
            label={t('Answered', '응답 진행률')}
            percent={100 - (100 * open.length) / items.length}
          />
          <Button label={t('See my report', '리포트 보기')} busy={submitting.busy} onPress={submitting.run} />
        </>
      }
    >
      <Caption>
        {t(
          'Think of the last month. Only you can see your answers, and they are kept if you leave.',
          '지난 한 달을 떠올려 보세요. 응답은 나만 볼 수 있고, 중간에 나가도 보관돼요.',
        )}
      </Caption>
      {items.map(({ id, question, options }, index) => (
        <Card key={id}>
          <RadioList
            label={`${index + 1}. ${said(question)}`}
            options={options.map((option, value) => ({ value, label: said(option) }))}
            value={draft.value[id]}
            onChange={(points) => draft.setValue({ ...draft.value, [id]: points })}
            error={
              attempted && open.includes(index + 1) ? t('Choose one.', '하나를 골라 주세요.') : undefined
            }
          />
        </Card>
      ))}
    </Screen>
  );
}

export default function QuestionnaireScreen(): ReactElement {
  const category = categorySchema.safeParse(useLocalSearchParams().category).data;
  return category ? <Questionnaire category={category} /> : <Redirect href="/health" />;
}
