import { t } from '@/platform/i18n';

/** A change in substance needs a higher `consentVersions.processing`. */
export const processingTerms = (): string =>
  t(
    'Your university stores your profile, records, checkups and answers to show you trends and suggestions. Programme staff cannot read them. You can download everything or withdraw at any time; withdrawing deletes it all within 30 days.',
    '학교는 변화 추이와 추천을 보여 드리기 위해 프로필, 기록, 검진 결과, 설문 응답을 보관해요. 운영 담당자는 이 정보를 볼 수 없어요. 언제든 내려받거나 동의를 철회할 수 있고, 철회하면 30일 안에 모두 삭제돼요.',
  );
