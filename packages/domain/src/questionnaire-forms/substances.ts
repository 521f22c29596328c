import { both, fewerDays, item, scale, type Form } from './form.ts';

const seldom = scale(
  'Every week|매주',
  'Every month|매달',
  'A few times a year|1년에 몇 번',
  'Never|전혀 없음',
);
const nicotine = scale(
  'Every day|매일',
  'Most weeks|거의 매주',
  'Now and then|어쩌다 한 번',
  'Never|전혀 안 함',
);

export const substances: Form = {
  version: 1,
  items: [
    item(
      'smoking',
      nicotine,
      'How often do you smoke?|담배를 얼마나 자주 피우나요?',
      'Ask the health centre about stopping. Support makes success much likelier.|보건소에 금연 상담을 요청해 보세요. 도움을 받으면 성공할 가능성이 훨씬 커져요.',
    ),
    item(
      'vaping',
      nicotine,
      'How often do you vape or use other nicotine?|전자담배나 다른 니코틴 제품을 얼마나 자주 쓰나요?',
      'Choose places and hours without it, and widen them week by week.|쓰지 않는 장소와 시간을 정하고 매주 조금씩 넓혀 보세요.',
    ),
    item(
      'secondHand',
      fewerDays,
      'On how many days a week do you breathe other people’s smoke?|일주일에 며칠 다른 사람의 담배 연기를 마시나요?',
      'Ask to keep shared rooms and cars free of smoke.|함께 쓰는 방과 차에서는 피우지 말아 달라고 부탁해 보세요.',
    ),
    item(
      'drinkingDays',
      fewerDays,
      'On how many days a week do you drink alcohol?|일주일에 며칠 술을 마시나요?',
      'Choose three alcohol-free days in advance.|술 없는 날을 사흘 미리 정해 보세요.',
    ),
    item(
      'weekly',
      scale('More than 14|14잔 초과', '8–14|8~14잔', '1–7|1~7잔', 'None|마시지 않음'),
      'How many drinks do you have in a week? One is a can of beer, or a quarter bottle of soju.|일주일에 술을 몇 잔 마시나요? 맥주 한 캔이나 소주 4분의 1병이 한 잔이에요.',
      'Stay within 14 a week for men and 7 for women. Less is better.|남성은 주 14잔, 여성은 7잔을 넘기지 마세요. 적을수록 좋아요.',
    ),
    item(
      'heavy',
      seldom,
      'How often do you have more than 4 drinks in a day (men), or more than 3 (women)?|하루에 남성은 4잔, 여성은 3잔을 넘게 마시는 일이 얼마나 있나요?',
      'Set your number before you go, eat first, and alternate with water.|가기 전에 마실 양을 정하고, 먼저 식사를 하고, 물과 번갈아 마시세요.',
    ),
    item(
      'pressure',
      seldom,
      'How often do you drink because it is hard to say no?|거절하기 어려워서 마시는 일이 얼마나 있나요?',
      'Have a sentence ready, such as “I have an early start”, and keep a soft drink in hand.|“내일 일찍 일정이 있어요” 같은 말을 준비하고 음료수 잔을 들고 있어 보세요.',
    ),
    item(
      'coping',
      seldom,
      'How often do you drink to get to sleep or to calm down?|잠들거나 마음을 가라앉히려고 마시는 일이 얼마나 있나요?',
      'Alcohol worsens sleep and mood by morning. The counselling service can offer better ways.|술은 다음 날 잠과 기분을 더 나쁘게 해요. 상담센터에서 더 나은 방법을 찾을 수 있어요.',
    ),
  ],
  feedback: {
    good: both(
      'On the whole, alcohol and nicotine play a small part in your life.|전반적으로 술과 니코틴의 영향이 적은 편이에요.',
    ),
    caution: both(
      'Some of your habits carry a risk that builds up over time. Cutting down at all helps.|시간이 지나며 부담이 쌓이는 습관이 있어요. 조금이라도 줄이면 도움이 돼요.',
    ),
    risk: both(
      'Drinking or smoking is likely to be affecting your health. If you drink heavily every day, ask a clinician before stopping suddenly.|음주나 흡연이 건강에 영향을 주고 있을 수 있어요. 매일 많이 마신다면 갑자기 끊기 전에 의료진과 상의하세요.',
    ),
  },
};
