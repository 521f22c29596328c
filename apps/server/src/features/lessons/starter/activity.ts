import { both, type StarterLesson } from './authoring.ts';

export const activity: StarterLesson[] = [
  {
    title: both('What counts towards 150 minutes', '일주일 150분, 무엇이 포함될까'),
    body: both(
      `The World Health Organization recommends 150 to 300 minutes of moderate activity a week, or 75 to 150 of vigorous activity. A vigorous minute counts as two.

| Effort | How you can tell | For example |
| --- | --- | --- |
| Light | You can sing | Strolling |
| Moderate | You can talk, but not sing | Brisk walking, easy cycling |
| Vigorous | A few words at a time | Running, football |

There is no shortest bout. A brisk eight minutes between buildings counts, and so does the hill to the library.

If 150 is far off, begin where you are. The step from nothing to a little brings the largest gain.`,
      `세계보건기구는 일주일에 중강도 활동 150~300분 또는 고강도 활동 75~150분을 권해요. 고강도 1분은 중강도 2분으로 쳐요.

| 강도 | 알아보는 법 | 예 |
| --- | --- | --- |
| 저강도 | 노래할 수 있어요 | 산책 |
| 중강도 | 말은 되지만 노래는 어려워요 | 빠르게 걷기, 가벼운 자전거 |
| 고강도 | 몇 마디씩만 말할 수 있어요 | 달리기, 축구 |

최소 시간은 없어요. 강의동 사이를 빠르게 걸은 8분도, 도서관 가는 언덕길도 모두 포함돼요.

150분이 멀게 느껴지면 지금 할 수 있는 만큼부터 시작하세요. 전혀 안 하다가 조금 할 때 효과가 가장 커요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'You walk briskly for 90 minutes and run for 30 in a week. How many moderate minutes is that worth?',
        '일주일 동안 빠르게 90분 걷고 30분 달렸어요. 중강도로는 몇 분일까요?',
      ),
      options: [both('120', '120분'), both('150', '150분'), both('240', '240분')],
      answerIndex: 1,
      explanation: both(
        'Double the vigorous minutes only, then add the rest.',
        '고강도 시간만 두 배로 한 뒤 나머지를 더해 보세요.',
      ),
    },
  },
  {
    title: both('Strength in a small room', '작은 방에서 하는 근력 운동'),
    body: both(
      `Working the large muscles on two days a week is good for bones, back and blood sugar. Your own body is weight enough.

## A ten-minute round

1. Stand up from a chair and sit down slowly, 10 times.
2. Do 10 push-ups against a wall or a steady desk.
3. Lie on your back, knees bent, and lift your hips, 10 times.
4. Lean forward and pull a loaded backpack to your ribs, 10 times a side.

Rest a minute and go again. Breathe out on the effort, and never hold your breath. When ten feels easy, add two or slow down.

Leave a day between sessions. A dull ache the next day is normal; sharp pain in a joint means stop.`,
      `일주일에 이틀 큰 근육을 쓰면 뼈, 허리, 혈당에 모두 좋아요. 내 몸무게만으로도 충분해요.

## 10분 루틴

1. 의자에서 일어났다가 천천히 앉기 10회
2. 벽이나 튼튼한 책상을 짚고 팔굽혀펴기 10회
3. 무릎을 세우고 누워 엉덩이 들기 10회
4. 상체를 숙이고 책이 든 가방을 옆구리로 당기기 좌우 10회

1분 쉬고 한 번 더 해요. 힘을 줄 때 숨을 내쉬고, 숨을 참지 마세요. 10회가 쉬워지면 2회를 더하거나 더 천천히 해요.

운동 사이에는 하루를 쉬어요. 다음 날 뻐근한 것은 괜찮지만 관절이 날카롭게 아프면 멈추세요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        'How often does the guideline ask for strength work?',
        '근력 운동은 얼마나 자주 하는 것이 권장될까요?',
      ),
      options: [
        both('On two or more days a week', '일주일에 이틀 이상'),
        both('Every day', '매일'),
        both('Twice a month', '한 달에 두 번'),
      ],
      answerIndex: 0,
      explanation: both(
        'Muscles need regular work, and days of rest in between.',
        '근육에는 규칙적인 자극과 그 사이의 휴식이 모두 필요해요.',
      ),
    },
  },
  {
    title: both('Long hours in a chair', '오래 앉아 있는 날에는'),
    body: both(
      `Lectures, the lab and the library can add up to ten hours of sitting. While the large leg muscles rest, they take up little glucose and the blood in them moves slowly.

Short, frequent breaks help even if you exercise in the evening. Aim for two or three minutes of movement every half hour to an hour.

- Use a small cup, so that it needs refilling.
- Take calls on your feet.
- Get up at the end of each chapter or problem set.
- If standing is hard for you, roll your shoulders, reach overhead and turn your trunk.

There is no perfect posture. Changing position matters more.`,
      `강의실, 연구실, 도서관을 오가다 보면 하루 10시간을 앉아 있기도 해요. 다리의 큰 근육이 쉬는 동안에는 포도당도 덜 쓰이고 혈액도 천천히 돌아요.

저녁에 운동을 하더라도 짧게 자주 움직이는 것이 도움이 돼요. 30분에서 한 시간마다 2~3분 움직여 보세요.

- 작은 컵을 써서 물을 자주 뜨러 가요.
- 전화는 서서 받아요.
- 한 단원이나 과제 하나가 끝날 때마다 일어나요.
- 서 있기 어렵다면 어깨를 돌리고, 팔을 위로 뻗고, 몸통을 돌려요.

완벽한 자세는 없어요. 자세를 자주 바꾸는 것이 더 중요해요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'When do you sit longest, and what could be your cue to move?',
        '가장 오래 앉아 있는 때는 언제인가요? 무엇을 움직일 신호로 삼을 수 있을까요?',
      ),
    },
  },
  {
    title: both('A plan that survives exam week', '시험 기간에도 이어지는 계획'),
    body: both(
      `"Exercise more" leaves every decision for later. A plan that names the moment has made them already.

> After Tuesday's last class, I will walk to the station instead of taking the bus.

## Three parts

1. A cue that happens anyway: a class ending, lunch, arriving home.
2. An action small enough for a bad day.
3. A fallback: "If it rains, I take the stairs in the library."

Habits take weeks or months to settle, and a missed day does not undo them. Pick it up at the next cue.

Put your sentence into the weekly plan, and it will be waiting on Home on the right days.`,
      `"운동을 더 하자"는 모든 결정을 나중으로 미뤄요. 언제 할지 정해 둔 계획은 그 결정을 미리 끝내 놓은 셈이에요.

> 화요일 마지막 수업이 끝나면 버스 대신 역까지 걸어간다.

## 세 가지를 정해요

1. 어차피 일어나는 신호: 수업 끝, 점심, 귀가
2. 힘든 날에도 할 수 있을 만큼 작은 행동
3. 대안: "비가 오면 도서관 계단을 오른다."

습관이 자리 잡기까지는 몇 주에서 몇 달이 걸리고, 하루 빠졌다고 사라지지 않아요. 다음 신호에서 다시 시작하면 돼요.

그 문장을 주간 계획에 넣어 두면 해당 요일에 홈에서 기다리고 있을 거예요.`,
    ),
    activity: {
      type: 'reflect',
      question: both('Write your own: "After …, I will …"', '나만의 문장을 적어 보세요. "…이 끝나면 …한다."'),
    },
  },
];
