import { indicators } from '@campus/domain/checkups';
import { categories, categoryNames, levelNames } from '@campus/domain/questionnaires';
import type { Recommendation, SharedFacts } from '@campus/domain/recommendations';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useCampusDay, useConsent, usePublicCampus } from '@/features/accounts';
import { AddToPlanButton } from '@/features/plan';
import { useAction } from '@/platform/action';
import { useOnline } from '@/platform/data';
import { formatWhen, said, t } from '@/platform/i18n';
import {
  Badge,
  Button,
  Caption,
  Card,
  EmptyState,
  Failure,
  Notice,
  Row,
  Screen,
  Sheet,
  Skeleton,
  Text,
} from '@/ui';
import { useAdvice } from './advice';

const ItemCard = ({ item: { title, reason, category, byAi } }: { item: Recommendation }): ReactElement => (
  <Card gap={2} testID={`recommendation-${category}`}>
    <Row wrap>
      <Badge
        tone="good"
        label={category === 'checkup' ? t('Checkups', '건강검진') : said(categoryNames[category])}
      />
      <Badge label={byAi ? t('Written by AI', 'AI가 작성') : t('Guideline-based', '지침 기반')} />
    </Row>
    <Text size="heading">{said(title)}</Text>
    <Text color="muted">{said(reason)}</Text>
    <AddToPlanButton text={said(title)} />
  </Card>
);

function SharedCard({ shared }: { shared: SharedFacts | undefined }): ReactElement {
  const lines = shared && [
    t(`Age band: ${shared.ageBand}`, `연령대: ${shared.ageBand.replace(' or under', '세 이하')}`),
    ...shared.flaggedIndicators.map(
      ({ code, direction }) =>
        `${said(indicators[code].name)}: ${direction === 'high' ? t('high', '높음') : t('low', '낮음')}`,
    ),
    ...categories.flatMap((category) =>
      shared.levels[category]
        ? [`${said(categoryNames[category])}: ${said(levelNames[shared.levels[category]])}`]
        : [],
    ),
  ];
  return (
    <Card gap={1} title={t('What was shared', '공유된 정보')}>
      {lines?.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <Caption>
        {lines
          ? t(
              'That is all that the AI was sent: no name, address or reading.',
              'AI에 보낸 것은 이것이 전부예요. 이름, 주소, 측정값은 보내지 않았어요.',
            )
          : t('Nothing was sent to an AI for this list.', '이 추천을 위해 AI에 보낸 정보는 없어요.')}
      </Caption>
    </Card>
  );
}

export default function RecommendationsScreen(): ReactElement {
  const { advice, isLoading, getting } = useAdvice();
  const consent = useConsent('outsideAi');
  const hasAi = usePublicCampus()?.hasAi;
  const online = useOnline();
  const isSpent = advice?.refreshedDay === useCampusDay();
  const [asking, setAsking] = useState(false);
  const get = (): void => (hasAi && online && !consent.answered ? setAsking(true) : getting.run({}));
  const agreeing = useAction(async () => {
    await consent.give();
    setAsking(false);
    getting.run({});
  });
  const decline = (): void => {
    setAsking(false);
    getting.run({ declinesAi: true });
  };
  const isWanted = useLocalSearchParams().get !== undefined && !consent.isLoading;
  const getOnArrival = useEffectEvent(get);
  useEffect(() => {
    if (isWanted) queueMicrotask(getOnArrival);
  }, [isWanted]);

  return (
    <Screen title={t('Recommendations', '추천')} parent="/health" loading={isLoading}>
      <Notice
        text={t(
          'These are general suggestions, not medical advice.',
          '일반적인 제안이며 의학적 조언이 아니에요.',
        )}
      />
      <Failure text={getting.error} />
      {getting.busy ? (
        <Skeleton />
      ) : advice ? (
        <>
          <Row spread wrap>
            <Caption>
              {t(`Made on ${formatWhen(advice.createdAt)}`, `${formatWhen(advice.createdAt)}에 만들었어요`)}
            </Caption>
            <Button
              kind="plain"
              label={isSpent ? t('Refresh tomorrow', '내일 새로 받기 가능') : t('Refresh', '새로 받기')}
              disabled={isSpent || !online}
              onPress={() => getting.run({ refresh: true })}
            />
          </Row>
          {advice.items.map((item, index) => (
            <ItemCard key={index} item={item} />
          ))}
          <SharedCard shared={advice.shared} />
          {hasAi && online && !consent.given && (
            <Button
              kind="plain"
              label={t('Let an AI tailor these', 'AI 맞춤 추천 사용하기')}
              onPress={() => setAsking(true)}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon="sparkles"
          title={t('No recommendations yet', '아직 추천이 없어요')}
          text={t('They draw on your questionnaires and checkups.', '설문과 검진 결과를 바탕으로 만들어요.')}
        >
          <Button label={t('Get recommendations', '추천 받기')} onPress={get} />
        </EmptyState>
      )}
      {asking && (
        <Sheet
          title={t('Use an AI for this?', 'AI 추천을 사용할까요?')}
          onClose={() => setAsking(false)}
          footer={
            <>
              <Failure text={agreeing.error} />
              <Button
                label={t('Agree and use the AI', '동의하고 AI 사용')}
                busy={agreeing.busy}
                onPress={agreeing.run}
              />
              <Button
                kind="secondary"
                label={t('Use guidelines only', '지침 기반으로만 받기')}
                disabled={agreeing.busy}
                onPress={decline}
              />
            </>
          }
        >
          <Text>
            {t(
              'Your campus’s AI service gets your age band, which checkup results are high or low, and your questionnaire levels. It never gets your name, address or readings. You can withdraw under Privacy.',
              '학교의 AI 서비스에 연령대, 높거나 낮은 검진 항목, 설문 단계를 보내요. 이름, 주소, 측정값은 보내지 않아요. 개인정보 화면에서 철회할 수 있어요.',
            )}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
