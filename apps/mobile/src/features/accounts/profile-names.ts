import type { InterestGroup } from '@campus/domain/accounts';
import { t } from '@/platform/i18n';

export const interestNames = (): Record<InterestGroup, string> => ({
  weight: t('Weight', '체중'),
  bloodPressure: t('Blood pressure', '혈압'),
  bloodSugar: t('Blood sugar', '혈당'),
  sleepStress: t('Sleep and stress', '수면과 스트레스'),
  activity: t('Activity', '신체 활동'),
});
