import { both, fewerDays, item, lessOften, moreDays, moreOften, type Form } from './form.ts';

export const stress: Form = {
  version: 1,
  items: [
    item(
      'load',
      fewerDays,
      'In a week lately, on how many days is there more to do than you can manage?|요즘 일주일에 며칠 할 일이 감당하기 어려울 만큼 많나요?',
      'Write everything down, choose three things for today, and ask early about deadlines.|할 일을 모두 적고 오늘 할 세 가지만 고르세요. 마감 조정은 일찍 문의하세요.',
    ),
    item(
      'switchingOff',
      lessOften,
      'Do studies or work stay in your head during time off?|쉴 때도 공부나 일 생각이 떠나지 않나요?',
      'End the day by noting tomorrow’s first step, then close the laptop.|내일 가장 먼저 할 일을 적어 두고 노트북을 덮으며 하루를 마쳐 보세요.',
    ),
    item(
      'body',
      fewerDays,
      'On how many days a week do you feel tension in your head, shoulders or stomach?|일주일에 며칠 머리, 어깨, 배에서 긴장을 느끼나요?',
      'Try two minutes of slow breathing. Pain that stays deserves a clinic visit.|2분 동안 천천히 숨을 쉬어 보세요. 통증이 계속되면 진료를 받아 보세요.',
    ),
    item(
      'temper',
      lessOften,
      'Do small things make you snap at people?|사소한 일로 주변 사람에게 날카로워지나요?',
      'Treat it as a sign to eat, rest or step outside before you answer.|대답하기 전에 먹거나 쉬거나 잠깐 밖에 나가라는 신호로 여겨 보세요.',
    ),
    item(
      'avoiding',
      lessOften,
      'Do you put off messages or tasks because thinking of them is hard?|생각만 해도 힘들어서 연락이나 일을 미루나요?',
      'Give the task five minutes by the clock, with someone beside you if that helps.|딱 5분만 해 보세요. 누군가 곁에 있으면 더 쉬워요.',
    ),
    item(
      'enjoyment',
      moreDays,
      'On how many days a week do you do something just because you like it?|일주일에 며칠 그냥 좋아서 하는 일을 하나요?',
      'Put twenty minutes of it into your plan, like any appointment.|다른 약속처럼 그 일을 위한 20분을 계획에 넣어 보세요.',
    ),
    item(
      'company',
      moreOften,
      'When something weighs on you, do you talk to someone?|마음이 무거울 때 누군가와 이야기하나요?',
      'Message one person this week. The counselling service is there for ordinary worries too.|이번 주에 한 사람에게 연락해 보세요. 상담센터는 평범한 고민도 들어 줘요.',
    ),
    item(
      'recovery',
      moreOften,
      'After a hard day, do you have a way to recover that works?|힘든 하루 뒤에 회복하는 나만의 방법이 있나요?',
      'Try a walk, a shower or music, and keep whichever helps.|산책, 샤워, 음악을 해 보고 도움이 되는 것을 남겨 두세요.',
    ),
  ],
  feedback: {
    good: both(
      'You have ways to recover and people to turn to. Keep room for them.|회복하는 방법도, 기댈 사람도 있어요. 그 시간을 계속 남겨 두세요.',
    ),
    caution: both(
      'Pressure is taking a toll on some days. Regular small breaks help more than one long one.|부담이 큰 날이 있어요. 한 번 길게 쉬는 것보다 짧게 자주 쉬는 것이 도움이 돼요.',
    ),
    risk: both(
      'You are carrying a lot. That is common, and you need not handle it alone: talking to someone is a good first step.|많은 것을 짊어지고 있네요. 흔한 일이고 혼자 견디지 않아도 돼요. 누군가와 이야기하는 것부터 시작해 보세요.',
    ),
  },
};
