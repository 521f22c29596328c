import { both, item, moreDays, moreOften, scale, type Form } from './form.ts';

export const activity: Form = {
  version: 1,
  items: [
    item(
      'minutes',
      scale('Under 30|30분 미만', '30–74|30~74분', '75–149|75~149분', '150 or more|150분 이상'),
      'How many minutes a week do you move enough to breathe faster? Count hard exercise twice.|일주일에 숨이 조금 찰 만큼 움직이는 시간은 얼마인가요? 격렬한 운동은 두 배로 세어 주세요.',
      'Add ten brisk minutes on three days, and build towards 150 a week.|주 3일, 10분씩 빠르게 걷는 것부터 시작해 주 150분까지 늘려 보세요.',
    ),
    item(
      'days',
      moreDays,
      'On how many days a week are you active for 20 minutes or more?|일주일에 며칠 20분 이상 움직이나요?',
      'Tie a walk to something that happens anyway, such as lunch.|점심처럼 늘 하는 일 뒤에 산책을 붙여 보세요.',
    ),
    item(
      'strength',
      scale(
        'Never|하지 않아요',
        'Now and then|어쩌다 한 번',
        'Once a week|주 1일',
        'Twice a week or more|주 2일 이상',
      ),
      'How often do you do strength exercise?|근력 운동을 얼마나 자주 하나요?',
      'Two ten-minute rounds a week of squats and push-ups are a real start.|스쿼트와 팔굽혀펴기를 10분씩 주 2회만 해도 좋은 출발이에요.',
    ),
    item(
      'sitting',
      scale(
        '10 hours or more|10시간 이상',
        '8–9 hours|8~9시간',
        '6–7 hours|6~7시간',
        'Under 6 hours|6시간 미만',
      ),
      'How long do you stay still, sitting or lying awake, on a weekday?|평일에 앉거나 누워서 가만히 보내는 시간은 얼마인가요? 잠은 빼 주세요.',
      'Take calls and short reviews on the move.|통화나 짧은 복습은 움직이면서 해 보세요.',
    ),
    item(
      'breaks',
      moreOften,
      'When you study or work, do you move at least once an hour?|공부나 일을 할 때 한 시간에 한 번은 움직이나요?',
      'Get up or stretch at the end of each chapter or task.|한 단원이나 일이 끝날 때마다 일어나거나 스트레칭을 해 보세요.',
    ),
    item(
      'travel',
      moreDays,
      'On how many days a week do you walk, cycle or wheel for ten minutes to get somewhere?|일주일에 며칠 10분 이상 걷거나 자전거, 휠체어로 이동하나요?',
      'Get off one stop early, or take the longer way across campus.|한 정거장 먼저 내리거나 캠퍼스를 조금 돌아서 가 보세요.',
    ),
    item(
      'stretching',
      moreDays,
      'On how many days a week do you stretch or work on balance?|일주일에 며칠 스트레칭이나 균형 운동을 하나요?',
      'Five minutes for neck, back and hips while the kettle boils will do.|물이 끓는 5분 동안 목, 허리, 엉덩이를 풀어 보세요.',
    ),
    item(
      'busy',
      moreOften,
      'Do you keep moving in your busiest weeks?|가장 바쁜 주에도 몸을 움직이나요?',
      'Decide now on a five-minute version for exam weeks.|시험 기간에 할 5분짜리 운동을 미리 정해 두세요.',
    ),
  ],
  feedback: {
    good: both(
      'You move often and in several ways, which helps heart, mood and sleep alike.|여러 방식으로 자주 움직이고 있어요. 심장, 기분, 수면에 모두 도움이 돼요.',
    ),
    caution: both(
      'You are part of the way there. A little more on ordinary days would close the gap.|절반은 왔어요. 평소에 조금만 더 움직이면 충분해요.',
    ),
    risk: both(
      'Your days hold little movement at present. The first few minutes bring the largest gain.|요즘은 움직임이 적은 편이에요. 처음 시작하는 몇 분의 효과가 가장 커요.',
    ),
  },
};
