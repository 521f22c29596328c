import { both, type StarterLesson } from './authoring.ts';

export const sleepStress: StarterLesson[] = [
  {
    title: both('Start with when you wake', '일어나는 시간부터 맞추기'),
    body: both(
      `Adults do best on seven hours of sleep or more. You cannot make yourself fall asleep, but you can choose when you get up, and the body clock follows that.

1. Pick a waking time that you can keep to within an hour, weekends included.
2. Get daylight soon after. Even a cloudy sky is far brighter than a room.
3. Count back at least seven and a half hours to find your bedtime.

Sleeping until noon on Sunday is like flying a few time zones west and coming back for Monday's first class. If you are short of sleep, a 20-minute nap before mid-afternoon costs less.

> Trouble sleeping on most nights for three months is worth a visit to the health centre. Good treatments exist.`,
      `성인은 7시간 이상 잘 때 가장 건강해요. 잠드는 시간은 마음대로 안 되지만 일어나는 시간은 정할 수 있고, 생체 시계는 그 시간을 따라가요.

1. 주말에도 한 시간 안쪽으로 지킬 수 있는 기상 시간을 정해요.
2. 일어나면 곧 햇빛을 봐요. 흐린 날도 실내보다 훨씬 밝아요.
3. 기상 시간에서 7시간 30분 이상 거꾸로 세어 잘 시간을 정해요.

일요일에 정오까지 자는 것은 시차가 있는 곳에 갔다가 월요일 1교시에 맞춰 돌아오는 것과 비슷해요. 잠이 모자라면 이른 오후에 20분쯤 낮잠을 자는 편이 나아요.

> 석 달 넘게 거의 매일 잠들기 어렵다면 보건소에 들러 보세요. 효과적인 치료법이 있어요.`,
    ),
    activity: {
      type: 'quiz',
      question: both('What steadies the body clock most?', '생체 시계를 가장 잘 잡아 주는 것은 무엇일까요?'),
      options: [
        both('A long lie-in at the weekend', '주말에 몰아 자기'),
        both('A regular waking time, with daylight', '일정한 기상 시간과 햇빛'),
        both('A drink before bed', '자기 전 술 한 잔'),
      ],
      answerIndex: 1,
      explanation: both(
        'The clock is set by what happens at the same time every day. Alcohol breaks up the second half of the night.',
        '생체 시계는 매일 같은 시간에 반복되는 일에 맞춰져요. 술은 새벽잠을 깨워요.',
      ),
    },
  },
  {
    title: both('Caffeine stays longer than you feel it', '카페인은 생각보다 오래 남아요'),
    body: both(
      `Caffeine blocks the signal that tells your brain it is tired. The body clears about half of it in five hours, though people differ widely.

| Time | Left from a 150 mg coffee at 4 pm |
| --- | --- |
| 4 pm | 150 mg |
| 9 pm | about 75 mg |
| 2 am | about 40 mg |

You may still fall asleep, but more lightly, and then want more coffee the next day.

Up to 400 mg a day is the usual limit for healthy adults, and less in pregnancy. Energy drinks, tea and cola count too.

## Try this week

Have your last caffeine eight hours before bed. If you drink a lot, cut down over several days to avoid headaches.`,
      `카페인은 뇌에 피곤하다고 알리는 신호를 막아요. 개인차가 크지만, 절반이 빠져나가는 데 5시간쯤 걸려요.

| 시각 | 오후 4시에 마신 커피(150mg)에서 남은 양 |
| --- | --- |
| 오후 4시 | 150mg |
| 오후 9시 | 약 75mg |
| 새벽 2시 | 약 40mg |

잠이 들더라도 얕게 자게 되고, 다음 날 커피를 더 찾게 돼요.

건강한 성인의 하루 권고량은 400mg 이하이고, 임신 중에는 더 적어요. 에너지 음료, 차, 콜라도 포함돼요.

## 이번 주에 해 보세요

마지막 카페인은 잠들기 8시간 전까지만 마셔요. 평소 많이 마신다면 두통이 오지 않게 며칠에 걸쳐 줄이세요.`,
    ),
    activity: {
      type: 'quiz',
      question: both(
        "About how much of a 5 pm coffee's caffeine is left at 10 pm?",
        '오후 5시에 마신 커피의 카페인은 밤 10시에 얼마나 남아 있을까요?',
      ),
      options: [both('None', '남아 있지 않아요'), both('A tenth', '10분의 1'), both('Half', '절반')],
      answerIndex: 2,
      explanation: both(
        'Five hours have passed. See what the table shows after the same time.',
        '5시간이 지났어요. 표에서 같은 시간이 지난 뒤의 양을 확인해 보세요.',
      ),
    },
  },
  {
    title: both('Two minutes of slow breathing', '2분 느린 호흡'),
    body: both(
      `Under stress the breath turns quick and shallow and the pulse rises. Breathing is the part that you can steer, and the pulse tends to follow.

1. Sit with your feet on the floor and let your shoulders drop.
2. Breathe in through your nose for a count of four.
3. Breathe out gently for a count of six.
4. Repeat twelve times. When your mind wanders, return to the count.

Keep the breaths comfortable, not deep. If you feel dizzy or more tense, breathe normally and name five things that you can see instead.

Practise on calm days, so that it is there before an exam or a talk.`,
      `스트레스를 받으면 숨이 얕고 빨라지고 맥박도 올라가요. 이 중 직접 조절할 수 있는 것이 호흡이고, 맥박은 호흡을 따라오곤 해요.

1. 발을 바닥에 붙이고 앉아 어깨의 힘을 빼요.
2. 넷을 세며 코로 숨을 들이쉬어요.
3. 여섯을 세며 부드럽게 내쉬어요.
4. 열두 번 반복해요. 딴생각이 나면 다시 숫자로 돌아와요.

깊게 쉬려 하지 말고 편안하게 쉬세요. 어지럽거나 더 긴장되면 평소대로 숨을 쉬면서 눈에 보이는 것 다섯 가지를 말해 보세요.

평온한 날에 연습해 두면 시험이나 발표 전에 꺼내 쓸 수 있어요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'Try it now. What did you notice, and when might you use it?',
        '지금 해 보세요. 어떤 느낌이었나요? 언제 쓰면 좋을까요?',
      ),
    },
  },
  {
    title: both('When stress needs company', '스트레스를 혼자 견디지 않아도 될 때'),
    body: both(
      `Stress before a deadline is normal, and it eases afterwards. It deserves more attention when it stays.

## Signs to take seriously

- For two weeks or more you have felt low, or enjoyed little.
- Sleep or appetite has clearly changed.
- You avoid classes, work or friends.
- You need alcohol to switch off.

You do not have to be in crisis to use the counselling service. A first visit is a conversation, and "I have not been myself lately" is enough to start it.

If a friend shows these signs, say what you have noticed, listen, and offer to walk there with them.

> Nobody monitors what you write in this app. If you need help now, call your campus's support line or the emergency number.`,
      `마감을 앞둔 스트레스는 자연스럽고, 일이 끝나면 가라앉아요. 계속 남아 있다면 조금 더 살펴봐야 해요.

## 가볍게 넘기지 말아야 할 신호

- 2주 넘게 기분이 가라앉거나 즐거운 일이 거의 없어요.
- 잠이나 식욕이 눈에 띄게 달라졌어요.
- 수업, 일, 친구를 피하게 돼요.
- 술이 있어야 긴장이 풀려요.

상담센터는 위기일 때만 가는 곳이 아니에요. 첫 상담은 그저 대화이고, "요즘 좀 저답지 않아요" 한마디면 충분해요.

친구에게 이런 신호가 보이면 느낀 점을 말해 주고, 이야기를 듣고, 함께 가 주겠다고 해 보세요.

> 이 앱에 적은 내용은 아무도 지켜보지 않아요. 지금 도움이 필요하면 학교 상담 전화나 응급 전화로 연락하세요.`,
    ),
    activity: {
      type: 'reflect',
      question: both(
        'Who or where could you turn to in a hard week?',
        '힘든 한 주를 보낼 때 기댈 수 있는 사람이나 장소는 어디인가요?',
      ),
    },
  },
];
