import { both, type StarterLesson } from './authoring.ts';

export const bloodPressure: StarterLesson[] = [
  {
    title: both('What the two numbers mean', '혈압의 두 숫자가 뜻하는 것'),
    body: both(
      `The upper number, systolic, is the pressure in your arteries as the heart beats. The lower one, diastolic, is the pressure between beats.

| At a checkup | Upper | Lower |
| --- | --- | --- |
| In range | under 120 | under 80 |
| Borderline | 120–139 | 80–89 |
| See a clinician | 140 and over | 90 and over |

One number is enough to move a reading into the next row.

Raised pressure usually causes no symptoms, so measuring is the only way to know. A single reading is no diagnosis: stairs, coffee and nerves all lift it for a while.

> A very high reading together with chest pain, breathlessness, weakness on one side or trouble speaking is an emergency.`,
      `위 숫자인 수축기 혈압은 심장이 뛸 때 혈관이 받는 압력이에요. 아래 숫자인 이완기 혈압은 박동과 박동 사이의 압력이에요.

| 검진 기준 | 수축기 | 이완기 |
| --- | --- | --- |
| 정상 | 120 미만 | 80 미만 |
| 경계 | 120~139 | 80~89 |
| 진료 권고 | 140 이상 | 90 이상 |

두 숫자 중 하나만 높아도 다음 단계로 봐요.

혈압은 높아도 대개 증상이 없어서 재어 봐야만 알 수 있어요. 한 번의 측정으로 진단하지는 않아요. 계단, 커피, 긴장만으로도 잠시 오르니까요.

> 혈압이 매우 높으면서 가슴 통증, 호흡 곤란, 한쪽 마비, 말이 어눌해지는 증상이 있으면 응급 상황이에요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'A checkup shows 118/84. Which row is that?',
        '검진에서 118/84가 나왔어요. 어디에 해당할까요?',
      ),
      options: [both('In range', '정상'), both('Borderline', '경계'), both('See a clinician', '진료 권고')],
      answerIndex: 1,
      explanation: both(
        'Look up each number by itself. The one in the higher row decides.',
        '두 숫자를 따로 찾아보세요. 더 높은 단계에 있는 숫자가 기준이 돼요.',
      ),
    },
  },
  {
    title: both('Measuring at home', '집에서 혈압 제대로 재기'),
    body: both(
      `How you sit can change a reading by ten points or more.

1. Leave 30 minutes after coffee, smoking or exercise, and use the toilet first.
2. Sit quietly for five minutes, back supported, feet flat.
3. Put the cuff on your bare upper arm and rest the arm on a table, level with your heart.
4. Stay silent while it measures. Wait a minute and measure again.

## A week tells more than a day

Measure in the morning, before breakfast and any medicine, and again in the evening. Record every reading, also those that you dislike. The doctor's summary in the Health tab works out the morning and evening averages for you.`,
      `앉는 자세만으로도 혈압이 10 이상 달라질 수 있어요.

1. 커피, 흡연, 운동 뒤에는 30분을 기다리고, 화장실에 먼저 다녀와요.
2. 등을 기대고 두 발을 바닥에 붙인 채 5분 동안 조용히 앉아 있어요.
3. 맨살의 위팔에 커프를 감고, 팔을 심장 높이로 탁자에 올려요.
4. 재는 동안에는 말하지 않아요. 1분 쉬고 한 번 더 재요.

## 하루보다 일주일이 정확해요

아침에는 식사와 약 복용 전에, 그리고 저녁에 한 번 더 재세요. 마음에 들지 않는 수치도 모두 기록해요. 건강 탭의 진료용 요약이 아침과 저녁 평균을 계산해 줘요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'Where should your arm be while you measure?',
        '혈압을 잴 때 팔은 어디에 두어야 할까요?',
      ),
      options: [
        both('Resting on a table, level with the heart', '심장 높이로 탁자 위에'),
        both('Hanging at your side', '몸 옆으로 늘어뜨려서'),
        both('Held out in the air', '공중에 들고'),
      ],
      answerIndex: 0,
      explanation: both(
        'An arm that hangs low, or that has to hold itself up, reads too high.',
        '팔이 아래로 처지거나 힘을 주어 들고 있으면 실제보다 높게 나와요.',
      ),
    },
  },
  {
    title: both('Where the salt hides', '소금은 어디에 숨어 있을까'),
    body: both(
      `The World Health Organization advises under 5 g of salt a day. That is about a teaspoon, or 2,000 mg of sodium on a label. Most of it is in food before it reaches the table.

## The big sources

- The broth of soups, stews and instant noodles
- Kimchi, pickles and salted seafood
- Soy sauce, pastes and dressings
- Ham, sausage and fish cake

## Small changes that count

Eat what is in the soup and leave most of the broth. Use half the seasoning sachet. Dip instead of pouring. Taste adapts within a few weeks, and the old amount then seems too salty.`,
      `세계보건기구는 소금을 하루 5g 미만으로 먹기를 권해요. 한 작은술 정도이고, 영양 표시의 나트륨으로는 2,000mg이에요. 대부분은 식탁에 오르기 전부터 음식에 들어 있어요.

## 많이 들어 있는 곳

- 국, 찌개, 라면의 국물
- 김치, 장아찌, 젓갈
- 간장, 장류, 드레싱
- 햄, 소시지, 어묵

## 작지만 효과 있는 변화

건더기 위주로 먹고 국물은 남겨요. 수프는 절반만 넣고, 소스는 붓지 말고 찍어 먹어요. 몇 주면 입맛이 적응해서 예전 간이 짜게 느껴져요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'Which change cuts the most salt from a bowl of instant noodles?',
        '라면을 먹을 때 소금을 가장 많이 줄이는 방법은 무엇일까요?',
      ),
      options: [
        both('Drinking water with it', '물을 함께 마시기'),
        both('Adding an egg', '달걀 넣기'),
        both('Leaving the broth', '국물 남기기'),
      ],
      answerIndex: 2,
      explanation: both(
        'Adding things takes no salt away. Think about where the seasoning ends up.',
        '무언가를 더해도 소금은 줄지 않아요. 수프가 어디에 녹아 있는지 생각해 보세요.',
      ),
    },
  },
  {
    title: both('Everyday habits and your pressure', '혈압을 움직이는 생활 습관'),
    body: both(
      `Salt is one lever among several, and their effects add up.

- Moving: regular brisk walking lowers resting pressure within a few months.
- Alcohol: pressure rises with the amount, most of all after heavy nights.
- Nicotine: each cigarette or vape raises pressure and pulse for a while.
- Sleep: short nights keep pressure up. Loud snoring with daytime sleepiness is worth telling a doctor.
- Energy drinks: a lot of caffeine at once gives a spike.

Choose the one that looks easiest, and give it a month.

> If you take medicine for blood pressure, good readings may mean that it is working. Talk to your prescriber before changing anything.`,
      `소금 말고도 혈압에 영향을 주는 습관은 여럿이고, 효과는 차곡차곡 쌓여요.

- 움직임: 꾸준히 빠르게 걸으면 몇 달 안에 안정 시 혈압이 내려가요.
- 술: 마시는 양만큼 혈압이 오르고, 과음한 뒤에는 더 그래요.
- 니코틴: 담배나 전자담배를 피울 때마다 혈압과 맥박이 한동안 올라요.
- 수면: 잠이 부족하면 혈압이 잘 내려가지 않아요. 코골이가 심하고 낮에 졸리면 의사에게 알려 주세요.
- 에너지 음료: 카페인을 한꺼번에 많이 마시면 혈압이 급히 올라요.

가장 쉬워 보이는 하나를 골라 한 달만 해 보세요.

> 혈압약을 먹고 있다면 좋은 수치는 약이 잘 듣는다는 뜻일 수 있어요. 무엇이든 바꾸기 전에 처방한 의사와 상의하세요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'Which of these would be easiest for you this month, and what is the first step?',
        '이번 달에 가장 쉽게 해 볼 만한 것은 무엇인가요? 첫걸음은 무엇일까요?',
      ),
    },
  },
];
