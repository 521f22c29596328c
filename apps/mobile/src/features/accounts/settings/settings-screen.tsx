import { OWN_ROW_ID, preferences } from '@campus/contract/accounts';
import type { Preferences } from '@campus/domain/accounts';
import { useState, type ReactElement } from 'react';
import { UnlinkRow } from '@/features/checkups';
import { useAction } from '@/platform/action';
import { useStore, useSync } from '@/platform/data';
import { t } from '@/platform/i18n';
import { endSession } from '@/platform/session';
import { amend, Button, Card, Checkbox, Chips, Confirm, ListRow, optionsOf, Screen } from '@/ui';
import { useAccount, usePreferences } from '../member';
import { PasswordSheet } from './password-sheet';
import { ProfileSheet } from './profile-sheet';

export default function SettingsScreen(): ReactElement {
  const store = useStore();
  const { syncNow } = useSync();
  const account = useAccount();
  const chosen = usePreferences();
  const [sheet, setSheet] = useState<'profile' | 'password' | 'unsent'>();
  const close = (): void => setSheet(undefined);
  const choose = (change: Partial<Preferences>): void =>
    amend(store, preferences, { id: OWN_ROW_ID, defaults: chosen, change });
  const signingOut = useAction(async () => {
    await syncNow();
    if ((await store.pendingCount()) + (await store.needsAttention()).length > 0) setSheet('unsent');
    else await endSession();
  });
  return (
    <Screen title={t('Settings', '설정')} parent="/">
      <Card>
        <ListRow
          icon="user"
          title={t('Profile and interest', '프로필과 관심 분야')}
          detail={account.email}
          opens
          onPress={() => setSheet('profile')}
        />
        <ListRow
          icon="keyRound"
          title={
            account.hasPassword ? t('Change password', '비밀번호 변경') : t('Set a password', '비밀번호 설정')
          }
          opens
          onPress={() => setSheet('password')}
        />
        <ListRow icon="bell" title={t('Reminders', '알림')} href="/settings/reminders" />
      </Card>
      <Card gap={4} title={t('Display', '표시')}>
        <Chips<'device' | 'en' | 'ko'>
          label={t('Language', '언어')}
          options={optionsOf({ device: t('As the device', '기기 설정'), en: 'English', ko: '한국어' })}
          value={chosen.language ?? 'device'}
          onChange={(choice) => choose({ language: choice === 'device' ? undefined : choice })}
        />
        <Chips
          label={t('Weight', '체중')}
          options={optionsOf({ kg: 'kg', lb: 'lb' })}
          value={chosen.weightUnit}
          onChange={(weightUnit) => choose({ weightUnit })}
        />
        <Chips
          label={t('Blood sugar', '혈당')}
          options={optionsOf({ 'mg/dL': 'mg/dL', 'mmol/L': 'mmol/L' })}
          value={chosen.glucoseUnit}
          onChange={(glucoseUnit) => choose({ glucoseUnit })}
        />
        <Checkbox
          label={t('Hide weight and diet', '체중과 식사 숨기기')}
          detail={t(
            'Everywhere in the app. Nothing is deleted.',
            '앱 전체에서 숨겨요. 기록은 지워지지 않아요.',
          )}
          value={chosen.hideWeightAndDiet}
          onChange={(hideWeightAndDiet) => choose({ hideWeightAndDiet })}
        />
      </Card>
      <Card title={t('Your data', '내 데이터')}>
        <ListRow
          icon="shieldCheck"
          title={t('Privacy, download and deletion', '개인정보, 내려받기, 삭제')}
          href="/settings/privacy"
        />
        <ListRow icon="fileUp" title={t('Import a file', '파일 가져오기')} href="/import" />
        <UnlinkRow />
      </Card>
      <Button
        kind="secondary"
        icon="logOut"
        label={t('Sign out', '로그아웃')}
        busy={signingOut.busy}
        onPress={signingOut.run}
      />
      {sheet === 'profile' && <ProfileSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'unsent' && (
        <Confirm
          danger
          title={t('Some edits are not sent yet', '아직 보내지 못한 변경 사항이 있어요')}
          text={t(
            'Signing out wipes this device, and those edits are lost. To keep them, reconnect first.',
            '로그아웃하면 이 기기의 데이터와 함께 사라져요. 보관하려면 먼저 인터넷에 연결해 주세요.',
          )}
          label={t('Sign out and lose them', '버리고 로그아웃')}
          onConfirm={() => endSession()}
          onClose={close}
        />
      )}
    </Screen>
  );
}
