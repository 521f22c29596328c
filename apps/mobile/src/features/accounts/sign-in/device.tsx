import type { Device } from '@campus/contract/accounts';
import { useState, type ReactElement } from 'react';
import { deviceName } from '@/platform/device-name';
import { t } from '@/platform/i18n';
import { onPhone } from '@/platform/outside';
import { RadioList } from '@/ui';
import type { Campus } from './public-campus';

export const thisDevice = (shared: boolean): Device => ({
  kind: onPhone ? 'phone' : shared ? 'sharedBrowser' : 'ownBrowser',
  name: deviceName(),
});

/** A browser is taken to be shared until the member says otherwise; in the demo it is the other way round. */
export function useDeviceQuestion(campus: Campus | undefined): {
  shared: boolean;
  question: ReactElement | null;
} {
  const [answer, setAnswer] = useState<boolean>();
  const shared = !onPhone && (answer ?? !campus?.demo);
  const options = [
    {
      value: false,
      label: t('My own device', '내 기기'),
      detail: t('Stays signed in and works offline', '로그인이 유지되고 오프라인에서도 쓸 수 있어요'),
    },
    {
      value: true,
      label: t('A shared computer', '공용 컴퓨터'),
      detail: t(
        'Keeps nothing, and signs out after 30 idle minutes',
        '아무것도 저장하지 않고, 30분 동안 쓰지 않으면 로그아웃돼요',
      ),
    },
  ];
  return {
    shared,
    question: onPhone ? null : (
      <RadioList
        label={t('Whose device is this?', '어떤 기기인가요?')}
        options={options}
        value={shared}
        onChange={setAnswer}
      />
    ),
  };
}
