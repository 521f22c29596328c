import { t } from '@/platform/i18n';

export const actionNames: Record<string, string> = {
  'address.retire': t('Retired an address', '주소 폐기'),
  'coupon.confirm': t('Confirmed a coupon', '쿠폰 사용 처리'),
  'coupon.save': t('Saved a coupon', '쿠폰 저장'),
  'coupon.stock': t('Changed stock', '재고 변경'),
  'deletion.complete': t('Completed a deletion', '삭제 완료'),
  'food.archive': t('Archived a food', '음식 보관'),
  'food.save': t('Saved a food', '음식 저장'),
  'foods.import': t('Imported foods', '음식 가져오기'),
  'held.release': t('Released held coupons', '확인 중 쿠폰 해제'),
  'held.used': t('Marked held coupons used', '확인 중 쿠폰 사용 처리'),
  'image.add': t('Added an image', '이미지 추가'),
  'lesson.save': t('Saved a lesson', '학습 저장'),
  'lessons.add-starter': t('Added the starter library', '기본 학습 추가'),
  'mission.save': t('Saved a mission', '미션 저장'),
  'points.adjust': t('Adjusted points', '포인트 조정'),
  'ranges.save': t('Saved reference ranges', '참고 범위 저장'),
  'settings.save': t('Saved campus settings', '캠퍼스 설정 저장'),
  'staff.recovery-code': t('Used a recovery code', '복구 코드 사용'),
  'staff.save': t('Saved a staff account', '담당자 저장'),
  'staff.sign-in': t('Signed in', '로그인'),
  'store.save': t('Saved a store', '매장 저장'),
};

const KOREAN = new Map(
  Object.entries({
    admin: '관리자',
    operator: '운영자',
    clerk: '매장 직원',
    disabled: '비활성',
    'second factor reset': '2단계 인증 초기화',
    draft: '초안',
    published: '게시됨',
    archived: '보관됨',
  }),
);

/** The log keeps its details in English, between commas. */
export const detailText = (detail: string): string =>
  t(
    detail,
    detail
      .split(', ')
      .map(
        (part) =>
          KOREAN.get(part) ?? part.replace(/^(\d+) points$/, '$1 포인트').replace(/^price (?=\d)/, '단가 '),
      )
      .join(', '),
  );
