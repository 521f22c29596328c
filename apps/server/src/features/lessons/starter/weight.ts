import { both, type StarterLesson } from './authoring.ts';

export const weight: StarterLesson[] = [
  {
    title: both('Why the scale moves overnight', '하룻밤 사이 체중이 달라지는 이유'),
    body: both(
      `A kilogram up or down from one day to the next is ordinary. Almost all of it is water and food on its way through.

## What moves it

- A salty or late meal holds water for a day or so.
- Carbohydrate is stored in muscle together with water.
- The menstrual cycle, a hard workout and a long flight all shift fluid.

## Reading it well

If you weigh yourself, do it at the same time of day, on the same scale. Then look at the line over a month, and let single days go.

> Weighing is optional. If it makes you anxious or changes how you eat, you can hide weight and diet in Settings, and the health centre is glad to talk.`,
      `하루 사이에 1kg쯤 오르내리는 것은 흔한 일이에요. 대부분은 몸속 수분과 아직 소화 중인 음식 때문이에요.

## 무엇이 영향을 줄까요

- 짜게 먹거나 늦게 먹으면 하루 정도 수분이 몸에 머물러요.
- 탄수화물은 물과 함께 근육에 저장돼요.
- 월경 주기, 강한 운동, 장거리 비행도 수분량을 바꿔요.

## 이렇게 읽어 보세요

체중을 잰다면 같은 시간에 같은 체중계로 재세요. 하루하루의 숫자보다 한 달의 흐름을 보는 것이 좋아요.

> 체중은 꼭 재지 않아도 돼요. 숫자 때문에 불안하거나 식사가 달라진다면 설정에서 체중과 식사를 숨길 수 있고, 보건소와 상담할 수도 있어요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'You are 1 kg heavier the morning after a bowl of ramyeon. What is the likeliest reason?',
        '라면을 먹은 다음 날 아침 1kg이 늘었어요. 가장 그럴듯한 이유는 무엇일까요?',
      ),
      options: [
        both('New body fat', '체지방이 늘어서'),
        both('Water held by the salt', '소금 때문에 수분이 머물러서'),
        both('New muscle', '근육이 늘어서'),
      ],
      answerIndex: 1,
      explanation: both(
        'Fat and muscle change over weeks. Think about what can change within hours.',
        '지방과 근육은 몇 주에 걸쳐 변해요. 몇 시간 만에 달라질 수 있는 것을 떠올려 보세요.',
      ),
    },
  },
  {
    title: both('A balanced tray, without counting', '계산 없이 차리는 균형 잡힌 식판'),
    body: both(
      `You can judge a cafeteria meal by eye.

| Share of the tray | What goes there |
| --- | --- |
| Half | Vegetables and fruit: namul, salad, greens in soup |
| A quarter | Protein: tofu, egg, fish, beans, meat |
| A quarter | Grains: rice, noodles or bread, whole grain if offered |

The World Health Organization suggests at least 400 g of vegetables and fruit a day, which is about five handfuls. Potatoes count with the grains.

## When the meal is one bowl

Add instead of taking away. Put an egg and a cup of salad beside the gimbap, or tofu and bean sprouts into the noodles. A meal with protein and fibre keeps you satisfied for longer.`,
      `학생식당의 한 끼는 눈대중으로도 가늠할 수 있어요.

| 식판에서 차지하는 양 | 담을 것 |
| --- | --- |
| 절반 | 채소와 과일: 나물, 샐러드, 국 건더기 |
| 4분의 1 | 단백질: 두부, 달걀, 생선, 콩, 고기 |
| 4분의 1 | 곡류: 밥, 면, 빵. 가능하면 통곡물 |

세계보건기구는 채소와 과일을 하루 400g 이상, 다섯 줌 정도 먹기를 권해요. 감자는 곡류 쪽으로 세어요.

## 한 그릇 음식일 때는

빼기보다 더해 보세요. 김밥에는 달걀과 컵 샐러드를, 면에는 두부와 숙주를 곁들이는 식이에요. 단백질과 식이섬유가 있으면 든든함이 오래가요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'Think of a meal that you eat often. What could you add to it?',
        '자주 먹는 한 끼를 떠올려 보세요. 거기에 무엇을 더할 수 있을까요?',
      ),
    },
  },
  {
    title: both('What BMI can and cannot tell you', 'BMI로 알 수 있는 것과 없는 것'),
    body: both(
      `Body mass index is weight in kilograms divided by height in metres, squared. It is quick to work out, which is why every checkup has it.

## What it misses

BMI cannot tell muscle from fat, or say where fat sits. Two people with the same BMI can be in very different health. It is read differently under 18 and in pregnancy.

## What to read beside it

- Your waist. Korea's national checkup flags 90 cm and over for men, 85 cm and over for women.
- Blood pressure, fasting glucose and blood lipids.
- How you sleep, move and feel.

> Low matters too. A BMI under 18.5, or weight that falls without your trying, is worth a visit to the health centre.`,
      `체질량지수(BMI)는 체중(kg)을 키(m)의 제곱으로 나눈 값이에요. 계산이 간단해서 검진마다 빠지지 않아요.

## BMI가 놓치는 것

BMI는 근육과 지방을 구분하지 못하고, 지방이 어디에 있는지도 알려 주지 않아요. BMI가 같아도 건강 상태는 크게 다를 수 있어요. 18세 미만이거나 임신 중일 때는 기준도 달라요.

## 함께 보면 좋은 것

- 허리둘레. 국가건강검진은 남성 90cm, 여성 85cm 이상을 주의로 봐요.
- 혈압, 공복 혈당, 혈중 지질
- 수면, 활동, 평소 컨디션

> 낮은 쪽도 중요해요. BMI가 18.5 미만이거나 이유 없이 체중이 줄면 보건소에 들러 보세요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'Which measure says something about where fat is stored?',
        '지방이 어디에 쌓였는지 알려 주는 것은 무엇일까요?',
      ),
      options: [both('BMI', 'BMI'), both('Body weight', '체중'), both('Waist size', '허리둘레')],
      answerIndex: 2,
      explanation: both(
        'Weight and BMI describe the whole body at once. Only a tape measure looks at one place.',
        '체중과 BMI는 몸 전체를 한꺼번에 나타내요. 한 부위를 보는 것은 줄자뿐이에요.',
      ),
    },
  },
  {
    title: both('Regular meals in an irregular week', '불규칙한 한 주에도 끼니 챙기기'),
    body: both(
      `A skipped lunch often comes back as a hurried, very large dinner. That is hunger doing its job, and no failure of will.

## Make eating easy

1. Find the day in your timetable that has no gap for a meal.
2. Pack something for that day: milk or soy milk, a banana, nuts, a boiled egg.
3. When you do sit down, give the meal 15 minutes. Fullness takes a while to arrive.

No food needs to be earned or made up for. After a big night, the next step is an ordinary breakfast.

> If eating feels out of control, or you often feel guilty afterwards, the health centre or counselling service can help. It is common, and it is treatable.`,
      `점심을 거르면 저녁을 급하게, 많이 먹게 되기 쉬워요. 의지가 약해서가 아니라 배고픔이 제 역할을 하는 거예요.

## 먹기 쉽게 만들어 두세요

1. 시간표에서 밥 먹을 틈이 없는 날을 찾아요.
2. 그날은 우유나 두유, 바나나, 견과류, 삶은 달걀 같은 것을 챙겨요.
3. 자리에 앉았다면 15분은 들여서 먹어요. 포만감은 조금 늦게 찾아와요.

먹은 만큼 갚아야 하는 음식은 없어요. 많이 먹은 다음 날에도 평소처럼 아침을 먹으면 돼요.

> 먹는 것을 조절하기 어렵거나 먹은 뒤 자주 죄책감이 든다면 보건소나 상담센터의 도움을 받아 보세요. 흔한 일이고, 나아질 수 있어요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'On which day do you most often miss a meal, and what could you bring?',
        '끼니를 가장 자주 거르는 요일은 언제인가요? 그날 무엇을 챙겨 가면 좋을까요?',
      ),
    },
  },
];
