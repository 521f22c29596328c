import { consents, OWN_ROW_ID, preferences, profile } from '@campus/contract/accounts';
import { CAMPUS_SETTINGS_ID, campusSettings } from '@campus/contract/campus';
import { consentVersions } from '@campus/domain/accounts';
import { Redirect, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { DeletingScreen, OnboardingScreen, RenewConsentScreen } from '@/features/accounts';
import { prepareCharts } from '@/features/records';
import { ReminderScheduler } from '@/features/reminders';
import { DataProvider, useDataSource, useOnline, useRow } from '@/platform/data';
import { chooseLanguage, t } from '@/platform/i18n';
import { resumeSession, useSession, type StartFailure } from '@/platform/session';
import { BAR_GROWTH, MostGrowth, Button, EmptyState, Refresh, Screen, useColors, useIsWide } from '@/ui';
import { Banners } from './banners';
import { Navigation } from './navigation';

const TITLE = 'Campus Health';

const failureText = (cause: StartFailure): string =>
  ({
    noServerAddress: t(
      'This build has no secure server address. Ask your university for the current app.',
      '이 앱에는 안전한 서버 주소가 없어요. 학교에 최신 앱을 문의해 주세요.',
    ),
    databaseBusy: t(
      'Another tab is using your data. Close it and try again.',
      '다른 탭에서 사용 중이에요. 그 탭을 닫고 다시 시도해 주세요.',
    ),
    storageFull: t(
      'This device is out of storage. Free some space and try again.',
      '기기의 저장 공간이 부족해요. 공간을 확보한 뒤 다시 시도해 주세요.',
    ),
    storageFailed: t('The data on this device could not be opened.', '이 기기의 데이터를 열 수 없어요.'),
  })[cause];

const Stopped = ({ text, label }: { text: string; label: string }): ReactElement => (
  <Screen title={TITLE}>
    <EmptyState icon="info" title={text}>
      <Button label={label} onPress={() => void resumeSession()} />
    </EmptyState>
  </Screen>
);

function MemberScreens(): ReactElement {
  const { engine, store } = useDataSource();
  useEffect(() => engine.afterLargePull(() => prepareCharts(store)), [engine, store]);
  const isWide = useIsWide();
  const backgroundColor = useColors().ground;
  const chosen = useRow(preferences, OWN_ROW_ID);
  const basics = [chosen, useRow(profile, OWN_ROW_ID), useRow(campusSettings, CAMPUS_SETTINGS_ID)];
  const agreedVersion = useRow(consents, 'processing').data?.version ?? consentVersions.processing;
  const online = useOnline();
  useEffect(() => {
    if (chosen.data) chooseLanguage(chosen.data.language);
  }, [chosen.data]);
  if (basics.some(({ isLoading }) => isLoading)) return <Screen title={TITLE} loading />;
  if (online && agreedVersion < consentVersions.processing) return <RenewConsentScreen />;
  return (
    <Refresh value={() => engine.sync()}>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {isWide && <Navigation rail />}
        <View style={{ flex: 1 }}>
          <MostGrowth value={BAR_GROWTH}>
            <Banners />
          </MostGrowth>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
        </View>
      </View>
      <ReminderScheduler />
    </Refresh>
  );
}

export default function MemberLayout(): ReactElement {
  const session = useSession();
  switch (session.phase) {
    case 'starting':
      return <Screen title={TITLE} loading />;
    case 'signedOut':
      return <Redirect href="/sign-in" />;
    case 'failed':
      return <Stopped text={failureText(session.cause)} label={t('Try again', '다시 시도')} />;
    case 'inOtherTab':
      return (
        <Stopped
          text={t('Campus Health is open in another tab.', '다른 탭에서 열려 있어요.')}
          label={t('Use it here', '여기서 사용')}
        />
      );
    case 'signedIn':
      return (
        <DataProvider value={session}>
          {
            { active: <MemberScreens />, onboarding: <OnboardingScreen />, deleting: <DeletingScreen /> }[
              session.account.state
            ]
          }
        </DataProvider>
      );
  }
}
