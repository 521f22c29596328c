import type { Mission } from '../missions/index.ts';
import { addDays, type IsoDate } from '../time/index.ts';

export interface MissionTemplate extends Omit<Mission, 'startDate' | 'endDate'> {
  days: number;
}

export function missionFromTemplate({ days, ...mission }: MissionTemplate, startDate: IsoDate): Mission {
  return { ...mission, startDate, endDate: addDays(startDate, days - 1) };
}

const minutes = { en: 'minutes', ko: '분' };

export const missionTemplates = {
  walk: {
    title: { en: 'Move for 30 minutes', ko: '하루 30분 움직이기' },
    description: {
      en: 'Walk between buildings, cycle, swim or wheel: anything that makes you breathe a little faster counts, and so do three bouts of ten minutes.',
      ko: '강의동 사이 걷기, 자전거, 수영, 휠체어 운동까지 숨이 조금 차는 활동이면 모두 좋아요. 10분씩 세 번 나눠 해도 돼요.',
    },
    days: 21,
    dailyTarget: 30,
    unit: minutes,
    maxPoints: 210,
    recordType: 'activity',
    teamsAllowed: true,
  },
  stairs: {
    title: { en: 'Take the stairs', ko: '계단으로 다니기' },
    description: {
      en: 'Climb five floors a day, in as many goes as you like. If stairs do not suit you, count two minutes of any brisk movement as one floor.',
      ko: '하루에 다섯 층을 올라 보세요. 여러 번 나눠도 좋아요. 계단이 어렵다면 2분 동안 활기차게 움직인 것을 한 층으로 세어 주세요.',
    },
    days: 14,
    dailyTarget: 5,
    unit: { en: 'floors', ko: '층' },
    maxPoints: 140,
    teamsAllowed: true,
  },
  vegetables: {
    title: { en: 'Five a day', ko: '채소·과일 하루 다섯 접시' },
    description: {
      en: 'Eat five portions of vegetables and fruit. A portion is about a handful: a small apple, or a side dish of greens.',
      ko: '채소와 과일을 하루 다섯 접시 먹어요. 한 접시는 한 줌 정도로, 작은 사과 한 개나 나물 반찬 하나예요.',
    },
    days: 14,
    dailyTarget: 5,
    unit: { en: 'portions', ko: '접시' },
    maxPoints: 140,
    teamsAllowed: true,
  },
  water: {
    title: { en: 'Water first', ko: '단 음료 대신 물' },
    description: {
      en: 'Choose water or unsweetened tea three times a day when you might have had a sweet drink. If you have been told to limit fluids, keep to that advice.',
      ko: '단 음료가 생각날 때 하루 세 번 물이나 달지 않은 차를 골라 보세요. 수분을 제한하라는 안내를 받았다면 그 안내를 따라 주세요.',
    },
    days: 10,
    dailyTarget: 3,
    unit: { en: 'glasses', ko: '잔' },
    maxPoints: 100,
    teamsAllowed: false,
  },
  sleep: {
    title: { en: 'Seven hours for sleep', ko: '7시간 잠자리 지키기' },
    description: {
      en: 'Set aside seven hours for sleep each night. Count the time that you gave it, even on a night when sleep came slowly.',
      ko: '매일 밤 잠을 위해 7시간을 비워 두세요. 잠이 늦게 든 날도 잠자리에 있던 시간으로 세면 돼요.',
    },
    days: 14,
    dailyTarget: 7,
    unit: { en: 'hours', ko: '시간' },
    maxPoints: 140,
    teamsAllowed: false,
  },
  pause: {
    title: { en: 'A five-minute pause', ko: '하루 5분 쉼표' },
    description: {
      en: 'Put the screen down for five minutes and breathe slowly, stretch or sit outside. Made for exam weeks.',
      ko: '5분 동안 화면을 내려놓고 천천히 숨을 쉬거나, 스트레칭을 하거나, 밖에 앉아 있어 보세요. 시험 기간에 특히 좋아요.',
    },
    days: 10,
    dailyTarget: 5,
    unit: minutes,
    maxPoints: 100,
    teamsAllowed: true,
  },
  pressure: {
    title: { en: 'Know your blood pressure', ko: '내 혈압 알기' },
    description: {
      en: 'Measure in the morning and in the evening for a week. Only the number of readings counts, and the readings stay private.',
      ko: '일주일 동안 아침과 저녁에 혈압을 재요. 잰 횟수만 세고, 수치는 나만 볼 수 있어요.',
    },
    days: 7,
    dailyTarget: 2,
    unit: { en: 'readings', ko: '회' },
    maxPoints: 70,
    recordType: 'bp',
    teamsAllowed: false,
  },
  breaks: {
    title: { en: 'Break up your sitting', ko: '앉은 시간 끊어 주기' },
    description: {
      en: 'Leave your desk or change position six times a day, for two minutes or more. Refilling a bottle counts.',
      ko: '하루 여섯 번, 2분 이상 자리에서 벗어나거나 자세를 바꿔 움직여요. 물을 뜨러 다녀오는 것도 좋아요.',
    },
    days: 14,
    dailyTarget: 6,
    unit: { en: 'breaks', ko: '회' },
    maxPoints: 140,
    teamsAllowed: true,
  },
} satisfies Record<string, MissionTemplate>;
