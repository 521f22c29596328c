import type * as z from 'zod';
import { formatNumber, t } from '@/platform/i18n';

/** The schemas' own messages, by how they start. */
const KOREAN = {
  'Write this in': '한 가지 언어로라도 입력해 주세요.',
  'A mission lasts': '종료일이 시작일보다 앞서거나 기간이 너무 길어요.',
  'Enter an e-mail': '이메일 주소를 입력해 주세요.',
  'This address is on': '이미 목록에 있는 주소예요. 목록에서 수정해 주세요.',
  'The limits must rise': '뒤의 값이 앞의 값보다 작을 수 없어요.',
  'The nutrients weigh': '영양성분의 합이 1회 분량보다 무거워요.',
};

export function problemText(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') {
    const korean = Object.entries(KOREAN).find(([start]) => issue.message.startsWith(start))?.[1];
    return korean ? t(`${issue.message}.`, korean) : t('Use another value.', '다른 값을 입력해 주세요.');
  }
  if (issue.code === 'too_big') {
    const most = formatNumber(Number(issue.maximum));
    return issue.origin === 'string'
      ? t(`At most ${most} characters.`, `${most}자까지 쓸 수 있어요.`)
      : t(`At most ${most}.`, `최대 ${most}까지 가능해요.`);
  }
  if (issue.code === 'too_small' && issue.origin === 'number')
    return t(`At least ${issue.minimum}.`, `${issue.minimum} 이상이어야 해요.`);
  if (issue.code === 'too_small' && issue.origin === 'array')
    return t('Choose at least one.', '하나 이상 골라 주세요.');
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return t('Use a whole number.', '정수로 입력해 주세요.');
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return t('Enter a number.', '숫자를 입력해 주세요.');
  if (issue.code !== 'invalid_format') return t('Fill this in.', '입력해 주세요.');
  if (issue.format === 'url') return t('Start it with https://', 'https://로 시작하는 주소를 입력해 주세요.');
  return issue.format === 'date'
    ? t('Choose a date.', '날짜를 골라 주세요.')
    : t('This is not in the right form.', '형식이 올바르지 않아요.');
}
