import { both, fewerDays, item, lessOften, moreDays, scale, type Form } from './form.ts';

export const diet: Form = {
  version: 1,
  items: [
    item(
      'plants',
      scale('One or none|한 줌 이하', 'Two|두 줌', 'Three or four|서너 줌', 'Five or more|다섯 줌 이상'),
      'How many handfuls of vegetables and fruit do you eat on a usual day?|하루에 채소와 과일을 몇 줌쯤 먹나요?',
      'Add one vegetable side dish at lunch and a piece of fruit in the afternoon. Five handfuls is about 400 g.|점심에 채소 반찬 하나, 오후에 과일 하나를 더해 보세요. 다섯 줌이 400g쯤 돼요.',
    ),
    item(
      'drinks',
      fewerDays,
      'On how many days a week do you have sugary drinks?|일주일에 며칠 단 음료를 마시나요?',
      'Swap one sweet drink a day for water or tea, or ask for half the syrup.|하루 한 잔은 물이나 차로 바꾸거나 시럽을 절반만 넣어 보세요.',
    ),
    item(
      'sweets',
      fewerDays,
      'On how many days a week do you eat sweets, cakes or pastries?|일주일에 며칠 과자, 케이크, 단 빵을 먹나요?',
      'Keep nuts or fruit within reach, and enjoy sweets after a meal instead of in its place.|견과류나 과일을 가까이 두고, 단것은 끼니 대신이 아니라 식후에 즐겨 보세요.',
    ),
    item(
      'salt',
      lessOften,
      'Do you finish the broth of soups and noodles, or add salt or sauce?|국물을 다 마시거나 소금, 소스를 더 넣나요?',
      'Leave half the broth and taste before seasoning. The guideline is under 5 g of salt a day.|국물은 절반 남기고, 맛을 본 뒤에 간을 하세요. 소금은 하루 5g 미만이 좋아요.',
    ),
    item(
      'instant',
      fewerDays,
      'On how many days a week is a meal instant, deep-fried or fast food?|일주일에 며칠 즉석식품, 튀김, 패스트푸드로 끼니를 때우나요?',
      'Replace one of those meals with the cafeteria’s set meal.|그중 한 끼를 학생식당 백반으로 바꿔 보세요.',
    ),
    item(
      'grains',
      moreDays,
      'On how many days a week do you eat whole grains or beans?|일주일에 며칠 통곡물이나 콩을 먹나요?',
      'Choose mixed-grain rice or wholemeal bread when it is offered.|고를 수 있을 때는 잡곡밥이나 통밀빵을 골라 보세요.',
    ),
    item(
      'protein',
      moreDays,
      'On how many days a week do you eat fish, eggs, tofu or lean meat?|일주일에 며칠 생선, 달걀, 두부, 살코기를 먹나요?',
      'Put a palm-sized portion into each main meal. A boiled egg counts.|끼니마다 손바닥만큼 곁들여 보세요. 삶은 달걀도 좋아요.',
    ),
    item(
      'skipping',
      fewerDays,
      'On how many days a week do you skip a meal that you meant to eat?|일주일에 며칠 먹으려던 끼니를 거르나요?',
      'Pack something for your busiest day, such as soy milk and a banana.|가장 바쁜 날에는 두유와 바나나처럼 간단한 것을 챙겨 가세요.',
    ),
  ],
  feedback: {
    good: both(
      'Your meals give you a sound base. Keep the habits that hold on busy days.|식사의 기본이 잘 잡혀 있어요. 바쁜 날에도 지키는 습관을 이어 가세요.',
    ),
    caution: both(
      'Much is in place, and one or two habits pull the rest down. Start with the easiest below.|잘하고 있는 것이 많지만 한두 가지 습관이 아쉬워요. 아래에서 가장 쉬운 것부터 시작해 보세요.',
    ),
    risk: both(
      'Your meals leave a lot of room, so small changes will count. Choose just one for this week.|바꿀 수 있는 부분이 많아서 작은 변화도 효과가 커요. 이번 주에는 하나만 골라 보세요.',
    ),
  },
};
