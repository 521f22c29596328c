import { UNREACHABLE } from '@campus/contract';
import { LARGE_PULL, STORAGE_FAILED } from '@campus/sync';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePublicCampus } from '@/features/accounts';
import { useAction } from '@/platform/action';
import { useRefusedEdits, useSync } from '@/platform/data';
import { formatNumber, t } from '@/platform/i18n';
import { airplane, setAirplane } from '@/platform/network';
import { useObservable } from '@/platform/observable';
import { Button, Checkbox, Icon, readable, Row, space, Text, useColors, type IconName } from '@/ui';

const Banner = ({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactElement => (
  <Row
    role="status"
    style={[readable, { paddingHorizontal: space(4), paddingVertical: children ? 0 : space(2) }]}
  >
    <Icon name={icon} size={16} />
    <Text size="small" style={{ flex: 1 }}>
      {text}
    </Text>
    {children}
  </Row>
);

function problemText(problem: string): string {
  if (problem === 'upgrade_needed')
    return t(
      'Update the app to keep syncing. Your edits are safe on this device.',
      '계속 동기화하려면 앱을 업데이트해 주세요. 변경 사항은 이 기기에 안전하게 있어요.',
    );
  if (problem === STORAGE_FAILED)
    return t(
      'This device could not store the latest changes. Free some space.',
      '최신 내용을 기기에 저장하지 못했어요. 저장 공간을 확보해 주세요.',
    );
  return t(
    'Syncing is paused and will try again. Your edits are safe on this device.',
    '동기화가 잠시 멈췄고 곧 다시 시도해요. 변경 사항은 이 기기에 안전하게 있어요.',
  );
}

export function Banners(): ReactElement {
  const { status, online, syncNow } = useSync();
  const retrying = useAction(syncNow);
  const refused = useRefusedEdits().length;
  const inAirplane = useObservable(airplane);
  const isDemo = usePublicCampus()?.demo;
  const received = formatNumber(status.received);
  return (
    <View
      role="complementary"
      aria-label={t('Connection', '연결 상태')}
      style={{ backgroundColor: useColors().sunken }}
    >
      {(isDemo || inAirplane) && (
        <View style={[readable, { paddingHorizontal: space(4) }]}>
          <Checkbox
            label={t('Airplane mode (demo)', '비행기 모드(데모)')}
            value={inAirplane}
            onChange={setAirplane}
          />
        </View>
      )}
      {!online && (
        <Banner
          icon="cloudOff"
          text={t(
            "You're offline. Records are kept here and sent later.",
            '오프라인이에요. 기록은 기기에 보관했다가 나중에 보낼게요.',
          )}
        >
          {!inAirplane && (
            <Button
              kind="plain"
              label={t('Retry', '다시 연결')}
              busy={retrying.busy}
              onPress={retrying.run}
            />
          )}
        </Banner>
      )}
      {online && status.problem && status.problem !== UNREACHABLE && (
        <Banner icon="circleAlert" text={problemText(status.problem)} />
      )}
      {status.received >= LARGE_PULL && (
        <Banner
          icon="download"
          text={t(`Bringing in your history: ${received} so far`, `기록을 가져오는 중: ${received}건`)}
        />
      )}
      {refused > 0 && (
        <Banner
          icon="circleAlert"
          text={t(`Needs attention: ${refused} not saved`, `확인 필요: ${refused}건이 저장되지 않았어요`)}
        >
          <Button kind="plain" label={t('Review', '확인')} onPress={() => router.navigate('/attention')} />
        </Banner>
      )}
    </View>
  );
}
