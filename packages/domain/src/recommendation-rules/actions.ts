import type { InterestGroup } from '../accounts/index.ts';
import type { FlaggedIndicator } from '../checkups/index.ts';
import type { Recommendation } from '../recommendations/index.ts';
import type { Localized } from '../text/index.ts';

/** What an action answers, beside its own category. */
export type Cue = `${FlaggedIndicator['code']}:${FlaggedIndicator['direction']}` | InterestGroup | 'general';

export interface Action {
  title: Localized;
  category: Recommendation['category'];
  cues: Cue[];
}

const group = (category: Action['category'], actions: [en: string, ko: string, ...cues: Cue[]][]): Action[] =>
  actions.map(([en, ko, ...cues]) => ({ title: { en, ko }, category, cues }));

export const actions: Action[] = [
  ...group('diet', [
    ['Add a vegetable side dish at lunch', '점심에 채소 반찬 하나 더하기', 'general', 'weight', 'BMI:high'],
    [
      'Swap one sweet drink for water',
      '단 음료 한 잔을 물로 바꾸기',
      'bloodSugar',
      'GLU:high',
      'HBA1C:high',
      'TG:high',
      'ALT:high',
    ],
    ['Leave half of the broth', '국물 절반 남기기', 'bloodPressure', 'SBP:high', 'DBP:high'],
    ['Choose mixed grains at one meal', '한 끼는 잡곡으로 먹기', 'bloodSugar', 'HBA1C:high', 'LDL:high'],
    [
      'Have fish or tofu in place of fried meat',
      '튀긴 고기 대신 생선이나 두부 먹기',
      'TCHOL:high',
      'LDL:high',
      'TG:high',
    ],
    ['Snack on fruit or nuts', '간식은 과일이나 견과류로 먹기', 'general', 'TCHOL:high'],
    ['Eat the vegetables before the rice', '밥보다 채소 먼저 먹기', 'bloodSugar', 'GLU:high'],
    ['Sit down to three regular meals', '세 끼를 제때 앉아서 먹기', 'weight'],
    ['Give dinner 15 unhurried minutes', '저녁은 15분 동안 천천히 먹기', 'weight', 'WAIST:high'],
    ['Pack a snack for your longest day', '가장 긴 날에는 간식 챙기기'],
  ]),
  ...group('activity', [
    [
      'Walk briskly for 20 minutes',
      '20분 빠르게 걷기',
      'general',
      'activity',
      'bloodPressure',
      'SBP:high',
      'DBP:high',
      'HDL:low',
      'BMI:high',
    ],
    [
      'Walk for ten minutes after lunch',
      '점심 뒤 10분 걷기',
      'bloodSugar',
      'GLU:high',
      'HBA1C:high',
      'TG:high',
    ],
    ['Do ten minutes of strength exercise', '근력 운동 10분 하기', 'activity', 'weight', 'WAIST:high'],
    ['Move for two minutes every hour', '한 시간마다 2분 움직이기', 'general', 'activity'],
    ['Take the stairs for three floors', '세 층은 계단으로 다니기', 'activity'],
    [
      'Cycle, swim or dance for 30 minutes',
      '자전거, 수영, 춤 30분 하기',
      'HDL:low',
      'TCHOL:high',
      'LDL:high',
      'WAIST:high',
      'ALT:high',
    ],
    ['Get off one stop early', '한 정거장 먼저 내리기', 'activity'],
    ['Stretch neck, back and hips for five minutes', '목, 허리, 엉덩이 5분 스트레칭하기'],
  ]),
  ...group('sleep', [
    ['Get up at the same time each day', '매일 같은 시간에 일어나기', 'general', 'sleepStress'],
    ['Set aside seven hours for sleep', '잠자는 시간 7시간 비워 두기', 'sleepStress', 'bloodPressure'],
    ['Have no caffeine after lunch', '점심 이후 카페인 쉬기', 'sleepStress'],
    ['Charge your phone away from the bed', '휴대폰은 침대에서 멀리 충전하기'],
    ['Get ten minutes of morning daylight', '아침 햇빛 10분 보기', 'general'],
    ['Dim the lights half an hour before bed', '자기 30분 전에 조명 낮추기'],
  ]),
  ...group('stress', [
    ['Breathe slowly for two minutes', '2분 동안 천천히 숨쉬기', 'general', 'sleepStress'],
    ['Talk to someone you trust', '믿을 수 있는 사람과 이야기하기', 'sleepStress'],
    ['Choose just three tasks for the day', '오늘 할 일 세 가지만 고르기'],
    ['Spend 20 minutes on something you enjoy', '좋아하는 일에 20분 쓰기', 'general'],
    ['Take one break outdoors', '한 번은 밖에서 쉬기'],
    ['Book a first talk at the counselling service', '상담센터 첫 상담 예약하기'],
  ]),
  ...group('substances', [
    ['Keep the day free of alcohol and nicotine', '술과 니코틴 없는 하루 보내기'],
    ['Ask the health centre for help cutting down', '보건소에 절주·금연 상담 요청하기'],
    ['Plan an evening out that needs no drink or smoke', '술, 담배 없는 저녁 약속 만들기'],
    ['When an urge comes, wait ten minutes and walk', '생각날 때 10분 기다리며 걷기'],
    ['Note when you reach for a drink or a smoke', '술이나 담배가 생각나는 때 적어 보기'],
  ]),
  ...group('checkup', [
    [
      'Measure your pressure morning and evening',
      '아침저녁으로 혈압 재기',
      'bloodPressure',
      'SBP:high',
      'DBP:high',
      'SBP:low',
      'DBP:low',
    ],
    [
      'Ask the clinic about repeating your liver tests',
      '간 기능 재검사 문의하기',
      'AST:high',
      'ALT:high',
      'GGT:high',
    ],
    ['If you drink, take a two-week break', '술을 마신다면 2주 쉬어 보기', 'GGT:high', 'AST:high'],
    ['Ask the clinic about your kidney results', '신장 검사 결과 상담받기', 'CREAT:high', 'EGFR:low'],
    ['Ask the clinic about your haemoglobin', '혈색소 결과 상담받기', 'HGB:low', 'HGB:high'],
    ['Ask the clinic about your low glucose result', '낮은 혈당 결과 상담받기', 'GLU:low'],
    ['Talk to the health centre about eating enough', '충분히 먹고 있는지 보건소와 상담하기', 'BMI:low'],
  ]),
];

/** For a flag that no other action answers. */
export const mentionIt: Action = {
  title: { en: 'Mention this result at your next clinic visit', ko: '다음 진료 때 이 결과 이야기하기' },
  category: 'checkup',
  cues: [],
};
