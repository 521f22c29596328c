import type { Wording } from '@/platform/errors';
import { t } from '@/platform/i18n';
import type { Campus } from './public-campus';

export function signInWording(campus?: Campus): Wording {
  const domains = campus?.allowedDomains.map((domain) => `@${domain}`).join(', ') ?? '';
  const refusals: Wording = {
    invalid_address: t('Enter your whole university address.', '학교 이메일 주소 전체를 입력해 주세요.'),
    domain_not_allowed: t(
      `Use your university address ${domains}`,
      `학교 이메일 주소를 사용해 주세요 ${domains}`,
    ),
    wrong_code: t(
      'That code is wrong or has expired. Check it, or ask for a new one.',
      '코드가 틀렸거나 만료됐어요. 다시 확인하거나 새 코드를 받아 주세요.',
    ),
    wrong_password: t(
      'That address and password do not match. You can sign in with a mailed code instead.',
      '이메일 주소와 비밀번호가 맞지 않아요. 메일로 받은 코드로도 로그인할 수 있어요.',
    ),
    link_expired: t(
      'This link has been used or has expired. Ask for a new one.',
      '이미 사용했거나 만료된 링크예요. 새 링크를 받아 주세요.',
    ),
    sso_failed: t(
      'The university sign-in did not go through. Try again, or use a mailed code.',
      '학교 계정으로 로그인하지 못했어요. 다시 시도하거나 메일 코드를 이용해 주세요.',
    ),
    address_not_verified: t(
      'The university has not verified this address. Use a mailed code.',
      '학교에서 확인되지 않은 주소예요. 메일 코드를 이용해 주세요.',
    ),
  };
  return {
    ...Object.fromEntries(Object.entries(refusals).map(([code, text]) => [code, `${text} (${code})`])),
    unreachable: t("Can't sign in right now – retry", '지금은 로그인할 수 없어요. 다시 시도해 주세요'),
  };
}
