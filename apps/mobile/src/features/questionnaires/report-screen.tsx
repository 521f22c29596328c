import { flaggedIndicators, indicators, shownIndicators } from '@campus/domain/checkups';
import { concernsOf, costliestAnswers, forms } from '@campus/domain/questionnaire-forms';
import {
  categoryNames,
  relatedIndicators,
  responsesIn,
  shownCategories,
  type Response,
} from '@campus/domain/questionnaires';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Contacts, usePreferences } from '@/features/accounts';
import { useCheckups, useLens } from '@/features/checkups';
import { formatWhen, said, t } from '@/platform/i18n';
import {
  Badge,
  Button,
  Caption,
  Card,
  Figure,
  ListRow,
  Notice,
  ProgressBar,
  radius,
  Screen,
  space,
  Stack,
  Text,
  tones,
  useColors,
} from '@/ui';
import { LevelBadge, useResponses } from '.';

function changeText(latest: Response, before: Response | undefined): string | undefined {
  if (before?.version !== latest.version) return undefined;
  const [change, date] = [latest.score - before.score, formatWhen(before.submittedAt)];
  if (change === 0) return t(`The same as on ${date}`, `${date} 결과와 같아요`);
  return change > 0
    ? t(`Up ${change} since ${date}`, `${date}보다 ${change}점 올랐어요`)
    : t(`Down ${-change} since ${date}`, `${date}보다 ${-change}점 내렸어요`);
}

function CategoryCard({ latest, before }: { latest: Response; before: Response | undefined }): ReactElement {
  const { category, score, level } = latest;
  const { ground } = useColors();
  const name = said(categoryNames[category]);
  const shown = shownIndicators(usePreferences().hideWeightAndDiet);
  const flags = flaggedIndicators(useCheckups().data, useLens()).filter(
    ({ code }) => relatedIndicators[category].includes(code) && shown.includes(code),
  );
  const [concerns, costliest] = [concernsOf(latest), costliestAnswers(latest)];
  const needsSupport =
    concerns.length > 0 || (level === 'risk' && (category === 'stress' || category === 'substances'));
  return (
    <Card title={name} action={<LevelBadge response={latest} />}>
      <Stack gap={1}>
        <Figure value={String(score)} unit={t('of 100', '/ 100점')} />
        <ProgressBar label={name} percent={score} color={tones[level].ink} />
        <Caption>{changeText(latest, before) ?? formatWhen(latest.submittedAt)}</Caption>
      </Stack>
      <Text>{said(forms[category].feedback[level])}</Text>
      {concerns.map((concern) => (
        <Notice key={concern.en} tone="caution" text={said(concern)} />
      ))}
      {needsSupport && <Contacts kinds={['support', 'clinic']} />}
      {costliest.length > 0 && (
        <Text bold>{t('Where you can gain most', '가장 크게 나아질 수 있는 부분')}</Text>
      )}
      {costliest.map(({ item, answer }) => (
        <Stack
          key={item.id}
          gap={1}
          style={{ padding: space(3), borderRadius: radius.control, backgroundColor: ground }}
        >
          <Text>{said(item.advice)}</Text>
          <Caption>{`${said(item.question)} – ${said(answer)}`}</Caption>
        </Stack>
      ))}
      {flags.length > 0 && <Text bold>{t('Checkup results that bear on this', '관련된 검진 결과')}</Text>}
      {flags.map(({ code, direction }) => (
        <ListRow key={code} title={said(indicators[code].name)} href={`/checkups/indicators/${code}`}>
          <Badge tone="caution" label={direction === 'high' ? t('High', '높음') : t('Low', '낮음')} />
        </ListRow>
      ))}
    </Card>
  );
}

export default function ReportScreen(): ReactElement {
  const { data, isLoading } = useResponses();
  const histories = shownCategories(usePreferences().hideWeightAndDiet)
    .map((category) => ({ category, history: responsesIn(data, category) }))
    .sort((a, b) => (b.history[0]?.submittedAt ?? 0) - (a.history[0]?.submittedAt ?? 0));
  const untaken = histories.filter(({ history }) => history.length === 0);
  return (
    <Screen
      title={t('Your report', '내 리포트')}
      parent="/health"
      loading={isLoading}
      footer={
        <Button
          icon="sparkles"
          label={t('Get recommendations', '추천 받기')}
          onPress={() => router.push('/recommendations?get=1')}
        />
      }
    >
      {histories.map(
        ({ category, history: [latest, before] }) =>
          latest && <CategoryCard key={category} latest={latest} before={before} />,
      )}
      {untaken.length > 0 && (
        <Card title={t('Not taken yet', '아직 하지 않은 설문')}>
          <Text color="muted">
            {t(
              'Each takes about two minutes, and adds to this report.',
              '설문 하나에 2분쯤 걸리고, 답한 내용은 리포트에 더해져요.',
            )}
          </Text>
          {untaken.map(({ category }) => (
            <ListRow
              key={category}
              title={said(categoryNames[category])}
              href={`/questionnaires/${category}`}
            />
          ))}
        </Card>
      )}
      <Caption>
        {t(
          'These questions are a guide to habits. They are not a validated clinical test.',
          '이 설문은 생활 습관을 살펴보는 용도이며, 검증된 임상 검사가 아니에요.',
        )}
      </Caption>
    </Screen>
  );
}
