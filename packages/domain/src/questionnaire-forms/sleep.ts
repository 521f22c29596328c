import { both, fewerDays, item, lessOften, moreDays, scale, type Form } from './form.ts';

export const sleep: Form = {
  version: 1,
  items: [
    item(
      'hours',
      scale(
        'Under 5 hours|5시간 미만',
        '5 to under 6|5시간 이상 6시간 미만',
        '6 to under 7|6시간 이상 7시간 미만',
        '7 hours or more|7시간 이상',
      ),
      'How long do you sleep before a day of classes or work?|수업이나 일이 있는 날에는 몇 시간 자나요?',
      'Move bedtime 15 minutes earlier each week until you reach seven hours.|7시간이 될 때까지 매주 15분씩 일찍 누워 보세요.',
    ),
    item(
      'rhythm',
      scale(
        '3 hours or more|3시간 이상',
        'About 2 hours|2시간쯤',
        'About an hour|1시간쯤',
        'Hardly at all|거의 같아요',
      ),
      'How much later do you get up on free days?|쉬는 날에는 얼마나 늦게 일어나나요?',
      'Keep weekend waking within an hour, and nap briefly if you need to.|주말에도 기상 시간은 한 시간 안쪽으로 지키고, 모자라면 짧게 낮잠을 자세요.',
    ),
    item(
      'onset',
      fewerDays,
      'On how many nights a week do you lie awake for a long time?|일주일에 며칠 오래 뒤척이나요?',
      'If sleep does not come, get up and do something quiet in dim light. After three months of this, see the health centre.|잠이 오지 않으면 일어나 어두운 곳에서 조용한 일을 해 보세요. 석 달 넘게 이어지면 보건소에 들러 보세요.',
    ),
    item(
      'rested',
      moreDays,
      'On how many mornings a week do you feel rested?|일주일에 며칠 개운하게 일어나나요?',
      'Keep the room dark, cool and quiet. Loud snoring is worth telling a doctor.|방을 어둡고 서늘하고 조용하게 해 보세요. 코골이가 심하면 의사에게 알려 주세요.',
    ),
    item(
      'drowsy',
      lessOften,
      'Do you struggle to stay awake in classes or meetings?|수업이나 회의 중에 졸음을 참기 어렵나요?',
      'Try a 20-minute nap before 3 pm, and never drive while drowsy.|오후 3시 전에 20분 낮잠을 자 보세요. 졸릴 때는 운전하지 마세요.',
    ),
    item(
      'caffeine',
      fewerDays,
      'On how many days a week do you have caffeine within eight hours of bed?|일주일에 며칠 잠들기 8시간 이내에 카페인을 마시나요?',
      'Switch to decaf or barley tea after lunch.|점심 이후에는 디카페인이나 보리차로 바꿔 보세요.',
    ),
    item(
      'screens',
      lessOften,
      'Does your phone keep you up later than you meant?|휴대폰 때문에 생각보다 늦게 자나요?',
      'Charge it out of reach of the bed.|침대에서 손이 닿지 않는 곳에서 충전해 보세요.',
    ),
    item(
      'daylight',
      moreDays,
      'On how many mornings a week do you get daylight outdoors?|일주일에 며칠 아침에 밖에서 햇빛을 보나요?',
      'Ten minutes outside soon after waking helps to set your body clock.|일어나서 10분만 밖에 있어도 생체 시계를 맞추는 데 도움이 돼요.',
    ),
  ],
  feedback: {
    good: both(
      'Your sleep is regular and mostly enough. Protect it when deadlines come.|잠이 규칙적이고 대체로 충분해요. 마감이 다가와도 지켜 주세요.',
    ),
    caution: both(
      'Your sleep works on some nights and not on others. A steady waking time is the best place to start.|잘 자는 날과 그렇지 않은 날이 섞여 있어요. 기상 시간을 일정하게 하는 것부터 시작해 보세요.',
    ),
    risk: both(
      'You are probably running short of sleep, which makes everything else harder. It can improve within weeks.|잠이 많이 모자란 것 같아요. 그러면 다른 일도 모두 힘들어져요. 몇 주 안에도 나아질 수 있어요.',
    ),
  },
};
