import { mayBeMmol, type Measurement, type SafetyAdvice } from '@campus/domain/records';
import type { ReactElement } from 'react';
import { Contacts, usePreferences } from '@/features/accounts';
import { t } from '@/platform/i18n';
import { Button, Notice, Sheet } from '@/ui';
import { describeRecord } from './describe';

const adviceText = (advice: SafetyAdvice): string =>
  ({
    pressureHigh: t(
      'This reading is very high. Sit quietly for five minutes and measure again. If it stays this high, contact a clinician today. With chest pain, breathlessness, weakness, or trouble seeing or speaking, call emergency services now.',
      '혈압이 매우 높아요. 5분 동안 조용히 앉아 쉰 뒤 다시 재 보세요. 그래도 높으면 오늘 안에 진료를 받으세요. 가슴 통증, 호흡 곤란, 마비, 시야나 말의 이상이 있으면 바로 응급 전화로 연락하세요.',
    ),
    pressureLow: t(
      'This reading is low. Sit or lie down, and measure again in a few minutes. If you feel faint, confused or short of breath, get urgent care.',
      '혈압이 낮아요. 앉거나 누워서 쉬다가 몇 분 뒤에 다시 재 보세요. 쓰러질 것 같거나 정신이 흐리거나 숨이 차면 바로 진료를 받으세요.',
    ),
    glucoseLow: t(
      'This reading is low. Have something sweet now, such as half a glass of juice, and measure again in 15 minutes. If it stays low or happens often, contact a clinician.',
      '혈당이 낮아요. 지금 주스 반 잔처럼 단것을 먹고 15분 뒤에 다시 재 보세요. 계속 낮거나 자주 그렇다면 진료를 받으세요.',
    ),
    glucoseUrgentLow: t(
      'This reading is very low and needs action now. Have something sweet, such as juice, and ask someone to stay with you. Measure again in 15 minutes. If you are confused or drowsy, or it stays low, call emergency services.',
      '혈당이 매우 낮아 바로 조치해야 해요. 주스처럼 단것을 먹고 주변 사람에게 곁에 있어 달라고 하세요. 15분 뒤에 다시 재고, 정신이 흐리거나 졸리거나 계속 낮으면 응급 전화로 연락하세요.',
    ),
    glucoseHigh: t(
      'This reading is very high. Wash your hands, measure again and drink some water. If it stays this high, contact a clinician today. With vomiting, drowsiness or fast breathing, get urgent care now.',
      '혈당이 매우 높아요. 손을 씻고 다시 잰 뒤 물을 마시세요. 그래도 높으면 오늘 안에 진료를 받으세요. 구토, 졸음, 가쁜 호흡이 있으면 바로 응급 진료를 받으세요.',
    ),
  })[advice];

export function SafetySheet({
  record,
  advice,
  onClose,
}: {
  record: Measurement;
  advice: SafetyAdvice;
  onClose: () => void;
}): ReactElement {
  const units = usePreferences();
  const { title } = describeRecord(record, units);
  const isUnitDoubtful =
    record.type === 'glucose' && units.glucoseUnit === 'mg/dL' && mayBeMmol(record.value1);
  return (
    <Sheet
      title={t(`Saved: ${title}`, `저장했어요: ${title}`)}
      onClose={onClose}
      footer={<Button label={t('Got it', '확인')} onPress={onClose} />}
    >
      <Notice
        tone={advice === 'pressureLow' || advice === 'glucoseLow' ? 'caution' : 'risk'}
        text={adviceText(advice)}
      />
      {isUnitDoubtful && (
        <Notice
          text={t(
            'Did you mean mmol/L? That would be very high instead, and also needs care today. Change the unit in Settings and edit this record.',
            '혹시 mmol/L 단위인가요? 그렇다면 오히려 매우 높은 수치이고, 역시 오늘 진료가 필요해요. 설정에서 단위를 바꾸고 이 기록을 고쳐 주세요.',
          )}
        />
      )}
      <Contacts kinds={['emergency', 'clinic']} />
    </Sheet>
  );
}
