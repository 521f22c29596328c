import { both, type StarterLesson } from './authoring.ts';

export const bloodSugar: StarterLesson[] = [
  {
    title: both('Fasting glucose and HbA1c', '공복 혈당과 당화혈색소'),
    body: both(
      `Fasting glucose is a snapshot, taken after at least eight hours without food. HbA1c is closer to an average of the last two or three months.

| Result | Fasting glucose (mg/dL) | HbA1c (%) |
| --- | --- | --- |
| In range | 70–99 | under 5.7 |
| Borderline | 100–125 | 5.7–6.4 |
| See a clinician | 126 and over | 6.5 and over |

A reading after a meal is naturally higher and cannot be held against this table. That is why your records keep the two kinds apart.

Borderline is an early notice. Many people return to range with more movement and fewer sweet drinks. Only a clinician can make a diagnosis, usually after a second test.`,
      `공복 혈당은 8시간 이상 먹지 않은 상태에서 잰 그 순간의 값이에요. 당화혈색소(HbA1c)는 지난 두세 달의 평균에 가까워요.

| 결과 | 공복 혈당(mg/dL) | 당화혈색소(%) |
| --- | --- | --- |
| 정상 | 70~99 | 5.7 미만 |
| 경계 | 100~125 | 5.7~6.4 |
| 진료 권고 | 126 이상 | 6.5 이상 |

식후 혈당은 원래 더 높아서 이 표와 비교할 수 없어요. 기록에서 공복과 식후를 따로 보여 주는 이유예요.

경계는 일찍 온 알림이에요. 더 움직이고 단 음료를 줄여서 정상으로 돌아오는 사람이 많아요. 진단은 보통 재검사를 거쳐 의사가 내려요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'Which result reflects the last two or three months?',
        '지난 두세 달을 반영하는 검사는 무엇일까요?',
      ),
      options: [
        both('HbA1c', '당화혈색소'),
        both('Fasting glucose', '공복 혈당'),
        both('Glucose after a meal', '식후 혈당'),
      ],
      answerIndex: 0,
      explanation: both(
        'Any glucose reading, fasting or not, shows a single moment.',
        '공복이든 식후든 혈당 수치는 그 순간만 보여 줘요.',
      ),
    },
  },
  {
    title: both('The sugar that you drink', '마시는 설탕'),
    body: both(
      `Sugar in a drink needs no chewing and little digesting, so it reaches the blood quickly and hardly fills you up.

The World Health Organization advises keeping free sugars under a tenth of your energy: around 50 g a day for many adults. A 355 ml can of cola holds more than 35 g. Juice, honey and the syrup in a latte count as free sugars too. The sugar in whole fruit and plain milk does not.

## Step down gently

1. Order the smaller size.
2. Ask for half the syrup.
3. Swap one drink a day for water, sparkling water or barley tea.

> In the Simulator, run a meal with a cola and then compare it with water.`,
      `음료 속 당은 씹을 필요도, 오래 소화할 필요도 없어서 빠르게 흡수되고 포만감은 거의 주지 않아요.

세계보건기구는 유리당을 하루 에너지의 10% 미만으로 권해요. 성인은 대개 50g 정도예요. 콜라 한 캔(355ml)에는 35g이 넘게 들어 있어요. 주스, 꿀, 라테의 시럽도 유리당이에요. 생과일과 흰 우유의 당은 해당하지 않아요.

## 조금씩 줄여 보세요

1. 작은 사이즈로 주문해요.
2. 시럽은 절반만 넣어 달라고 해요.
3. 하루 한 잔은 물, 탄산수, 보리차로 바꿔요.

> 시뮬레이터에서 콜라를 곁들인 식사를 실행한 뒤 물과 비교해 보세요.`,
    ),
    activity: {
      type: 'quiz',
      question: both('Which of these counts as free sugar?', '다음 중 유리당에 해당하는 것은 무엇일까요?'),
      options: [
        both('The sugar in an apple', '사과에 든 당'),
        both('The sugar in apple juice', '사과 주스에 든 당'),
        both('The sugar in plain milk', '흰 우유에 든 당'),
      ],
      answerIndex: 1,
      explanation: both(
        'Sugar becomes free when it is added, or pressed out of the cells that held it.',
        '따로 넣었거나, 과육에서 짜내어 밖으로 나온 당을 유리당이라고 해요.',
      ),
    },
  },
  {
    title: both('Slowing a meal down', '혈당을 천천히 올리는 식사'),
    body: both(
      `Carbohydrate becomes glucose, and your body needs it. How fast it arrives depends on what comes with it.

- Fibre slows it: barley or beans in the rice, whole-grain bread, vegetables.
- Protein and fat keep food in the stomach for longer.
- Grinding and juicing speed it up. Porridge and rice cakes act faster than whole grains.

The glycaemic index ranks foods by how much the same amount of carbohydrate raises glucose. Portion matters just as much: a large bowl of a slow food can outdo a small bowl of a fast one.

## At your next meal

Begin with the vegetables and the protein, and come to the rice a few minutes later.`,
      `탄수화물은 포도당이 되고, 몸에 꼭 필요해요. 얼마나 빨리 흡수되는지는 무엇과 함께 먹느냐에 달려 있어요.

- 식이섬유는 속도를 늦춰요. 보리나 콩을 섞은 밥, 통곡물 빵, 채소가 그래요.
- 단백질과 지방은 음식이 위에 더 오래 머물게 해요.
- 갈거나 즙을 내면 빨라져요. 죽과 떡은 통곡물보다 빨리 흡수돼요.

혈당지수(GI)는 같은 양의 탄수화물이 혈당을 얼마나 올리는지 비교한 값이에요. 양도 그만큼 중요해요. 혈당지수가 낮은 음식도 많이 먹으면 혈당을 더 올릴 수 있어요.

## 다음 식사에서는

채소와 단백질 반찬을 먼저 먹고, 밥은 몇 분 뒤에 시작해 보세요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'With the same amount of carbohydrate, which raises glucose most gently?',
        '탄수화물 양이 같다면 혈당을 가장 완만하게 올리는 것은 무엇일까요?',
      ),
      options: [
        both('Rice porridge', '흰죽'),
        both('White rice cake', '가래떡'),
        both('Barley rice with tofu and greens', '두부와 나물을 곁들인 보리밥'),
      ],
      answerIndex: 2,
      explanation: both(
        'Look for the meal that brings fibre and protein along.',
        '식이섬유와 단백질이 함께 있는 식사를 찾아보세요.',
      ),
    },
  },
  {
    title: both('Ten minutes after lunch', '점심 뒤 10분'),
    body: both(
      `Working muscles take glucose out of the blood, and they need less insulin to do it. Glucose is usually highest within an hour of eating, so that is when a little movement does the most.

Ten to fifteen easy minutes are enough to lower the peak. You need no sports clothes.

- Eat at the cafeteria that is further away.
- Take your coffee for a walk.
- Return a library book, or tidy up on your feet.

> Insulin and some diabetes tablets can make glucose fall too low during exercise. If you use them, ask your clinician how to prepare, and carry something sweet.`,
      `움직이는 근육은 혈액 속 포도당을 가져다 쓰고, 이때는 인슐린도 덜 필요해요. 혈당은 보통 식후 한 시간 안에 가장 높아지니, 그때 조금 움직이는 것이 가장 효과적이에요.

10~15분만 가볍게 걸어도 최고치가 낮아져요. 운동복은 필요 없어요.

- 조금 먼 식당에서 먹어요.
- 커피를 들고 한 바퀴 걸어요.
- 도서관에 책을 반납하러 가거나 서서 정리를 해요.

> 인슐린이나 일부 당뇨약을 쓰면 운동 중 저혈당이 올 수 있어요. 어떻게 준비할지 의료진에게 묻고, 단것을 챙겨 다니세요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'Describe a ten-minute route from where you usually eat.',
        '평소 식사하는 곳에서 시작하는 10분 산책길을 적어 보세요.',
      ),
    },
  },
];
