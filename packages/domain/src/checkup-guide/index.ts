import type { IndicatorCode } from '../checkups/index.ts';
import type { Localized } from '../text/index.ts';

export const indicatorGuide: Record<IndicatorCode, Localized> = {
  SBP: {
    en: 'The pressure in your arteries as the heart beats. Salt, alcohol, short sleep and nerves on the day all raise it.',
    ko: '심장이 뛸 때 혈관이 받는 압력이에요. 소금, 술, 수면 부족, 검사 당일의 긴장이 모두 수치를 올려요.',
  },
  DBP: {
    en: 'The pressure in your arteries between beats. It is read together with the systolic pressure.',
    ko: '심장 박동 사이에 혈관이 받는 압력이에요. 수축기 혈압과 함께 봐요.',
  },
  BMI: {
    en: 'Weight in relation to height. It is a rough guide that cannot tell muscle from fat, and is read differently under 18.',
    ko: '키에 비해 체중이 어느 정도인지 나타내요. 근육과 지방을 구분하지 못하는 대략적인 지표이고, 18세 미만은 기준이 달라요.',
  },
  WAIST: {
    en: 'A sign of fat around the organs, which matters more for the heart and blood sugar than weight alone.',
    ko: '내장 주변의 지방을 가늠하는 수치예요. 심장과 혈당에는 체중보다 더 큰 영향을 줘요.',
  },
  GLU: {
    en: 'Sugar in the blood after at least eight hours without food. Eating or a sweet drink before the test raises it.',
    ko: '8시간 이상 먹지 않은 뒤의 혈당이에요. 검사 전에 음식이나 단 음료를 먹으면 높게 나와요.',
  },
  HBA1C: {
    en: 'Reflects your average blood sugar over the last two or three months. It needs no fasting.',
    ko: '지난 두세 달의 평균 혈당을 반영해요. 금식하지 않아도 잴 수 있어요.',
  },
  TCHOL: {
    en: 'All the cholesterol in your blood. LDL and HDL say more than the total. Lipids are often tested only every few years, so gaps are normal.',
    ko: '혈액 속 콜레스테롤의 총량이에요. 총량보다 LDL과 HDL이 더 많은 것을 알려 줘요. 지질 검사는 몇 년에 한 번 하는 경우가 많아 빈 해가 있어도 괜찮아요.',
  },
  HDL: {
    en: 'Carries cholesterol away from the arteries, so higher is better. Regular exercise and not smoking raise it.',
    ko: '혈관의 콜레스테롤을 거두어 가므로 높을수록 좋아요. 꾸준한 운동과 금연이 도움이 돼요.',
  },
  LDL: {
    en: 'The cholesterol that can build up in artery walls over the years. Saturated fat and inheritance both affect it.',
    ko: '오랜 기간에 걸쳐 혈관 벽에 쌓일 수 있는 콜레스테롤이에요. 포화지방과 유전이 모두 영향을 줘요.',
  },
  TG: {
    en: 'Fat on its way through the blood. It responds quickly to alcohol, sugar and a recent meal.',
    ko: '혈액을 타고 이동하는 지방이에요. 술, 당, 직전 식사에 따라 빠르게 변해요.',
  },
  AST: {
    en: 'An enzyme of the liver and muscles. Hard exercise before the test can raise it for a few days.',
    ko: '간과 근육에 있는 효소예요. 검사 전에 심한 운동을 하면 며칠 동안 높아질 수 있어요.',
  },
  ALT: {
    en: 'An enzyme that leaks from liver cells under strain, as from fat in the liver, alcohol or some medicines.',
    ko: '지방간, 술, 일부 약 등으로 간세포가 부담을 받으면 혈액으로 나오는 효소예요.',
  },
  GGT: {
    en: 'An enzyme of the liver and bile ducts that rises with regular drinking, and falls within weeks of a break.',
    ko: '간과 담관의 효소예요. 술을 자주 마시면 오르고, 몇 주 쉬면 내려가요.',
  },
  HGB: {
    en: 'The protein that carries oxygen in red blood cells. A low value, often from too little iron, can make you tired.',
    ko: '적혈구에서 산소를 나르는 단백질이에요. 철분 부족 등으로 낮아지면 쉽게 피곤해져요.',
  },
  CREAT: {
    en: 'A waste product of muscle that the kidneys clear. Large muscles and creatine supplements raise it too.',
    ko: '근육에서 생겨 신장이 걸러 내는 노폐물이에요. 근육이 많거나 크레아틴 보충제를 먹어도 올라가요.',
  },
  EGFR: {
    en: 'An estimate of how much blood your kidneys filter each minute. Higher is better, and it falls slowly with age.',
    ko: '신장이 1분에 거르는 혈액량의 추정치예요. 높을수록 좋고, 나이가 들면 서서히 낮아져요.',
  },
};
