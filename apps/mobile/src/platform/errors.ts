import { errorCode } from '@campus/contract';
import { t } from './i18n';
import { isStorageFull } from './storage/errors';

export type Wording = Record<string, string>;

/** What went wrong and what to do, from the server's reason code. `wording` adds a screen's own codes. */
export function errorText(error: unknown, wording: Wording = {}): string {
  if (isStorageFull(error)) {
    return t(
      'This device is out of storage, so nothing was saved. Free some space and try again.',
      '기기의 저장 공간이 부족해 저장하지 못했어요. 공간을 확보한 뒤 다시 시도해 주세요.',
    );
  }
  const code = errorCode(error) ?? 'unexpected';
  const known: Wording = {
    unreachable: t(
      'The server could not be reached. Check your connection and try again.',
      '서버에 연결할 수 없어요. 연결을 확인하고 다시 시도해 주세요.',
    ),
    too_many_attempts: t(
      'Too many attempts. Wait a few minutes and try again.',
      '시도 횟수가 너무 많아요. 몇 분 뒤에 다시 시도해 주세요.',
    ),
    account_full: t(
      'Your account is full. Delete old records or imports, and try again in five minutes.',
      '계정의 저장 공간이 가득 찼어요. 오래된 기록이나 가져온 파일을 지우고 5분 뒤에 다시 시도해 주세요.',
    ),
    not_found: t('This is no longer available.', '더 이상 이용할 수 없어요.'),
    consent_outdated: t(
      'The consent text has changed. Update the app to read it.',
      '동의 내용이 바뀌었어요. 앱을 업데이트한 뒤 확인해 주세요.',
    ),
    ...wording,
  };
  return (
    known[code] ??
    t(
      `That did not work. Try again in a moment. (${code})`,
      `처리하지 못했어요. 잠시 후 다시 시도해 주세요. (${code})`,
    )
  );
}
