import { ApiError } from '@campus/contract';
import { t } from './i18n';

const KOREAN: Record<string, string> = {
  wrong_code: '코드가 틀렸거나 만료됐어요.',
  link_expired: '이미 사용했거나 만료된 링크예요.',
  invalid_address: '이메일 주소가 아니에요.',
  too_many_attempts: '시도 횟수가 너무 많아요. 잠시 후 다시 시도해 주세요.',
  forbidden: '권한이 없어요.',
  signed_out: '다시 로그인해 주세요.',
  own_account: '본인 계정은 직접 바꿀 수 없어요.',
  already_adjusted: '이 조정은 다른 포인트로 이미 처리됐어요. 새 조정을 시작해 주세요.',
  no_such_member: '그 주소의 구성원이 없어요.',
  not_enough_points: '포인트가 부족해요.',
  store_needed: '매장 직원에게는 매장을 지정해야 해요.',
  out_of_stock: '재고가 그만큼 없어요.',
  not_found: '찾을 수 없어요.',
  mission_locked: '참여자가 생긴 뒤에는 기간, 목표, 단위, 포인트를 바꿀 수 없어요.',
  mission_running: '참여자가 있어서 포인트 지급이 끝날 때까지 게시 상태여야 해요.',
  mission_ended: '종료일이 지났어요. 게시하려면 날짜를 바꿔 주세요.',
  not_an_image: 'PNG, JPEG, WebP 이미지만 올릴 수 있어요.',
  too_large: '파일이 너무 커요.',
  too_many: '행이 너무 많아요.',
  cut_short: '파일이 끊겼거나 손상됐어요.',
  not_recognised:
    '제목 행을 찾지 못했어요. 이름, 1회 분량, 탄수화물, 당류, 단백질, 지방 열이 있는 CSV나 xlsx 파일을 골라 주세요.',
  server_error: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  invalid_request: '입력한 값을 확인해 주세요.',
  empty_file: '빈 파일이에요.',
};

export function errorText(error: Error): string {
  if (!(error instanceof ApiError) || error.status === 0)
    return t(
      'The server could not be reached. It is safe to try again.',
      '서버에 연결할 수 없어요. 다시 시도해도 괜찮아요.',
    );
  return t(error.message, KOREAN[error.code] ?? `처리하지 못했어요. (${error.message})`);
}
