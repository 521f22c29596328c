import { button, choose, expect, field, press, sees, test } from './support/index.ts';
import { setFontSize } from './support/screens.ts';

test('a staff member keeps three medications and a plan, in Korean at 200% text', async ({
  campus,
  device,
}) => {
  const page = await device();
  await setFontSize(page, 32);
  await page.goto('/');
  await press(page, '한국어');
  await field(page, '학교 이메일').fill('staff@example.edu');
  await press(page, '코드 받기');
  await field(page, '코드').waitFor();
  await field(page, '코드').fill(await campus.codeFor('staff@example.edu'));
  await press(page, '로그인');
  await field(page, '출생 연도').fill('1968');
  await field(page, '키(cm)').fill('160');
  for (const name of ['여성', '혈압']) await choose(page, name);
  await press(page, '시작하기');
  await expect(page.getByRole('alert')).toBeInViewport();
  await page.getByRole('checkbox').click();
  await press(page, '시작하기');

  await press(page, '주간 계획');
  await press(page, '계획 추가');
  await field(page, '무엇을 할까요?').fill('점심 먹고 걷기');
  await press(page, '저장');
  await expect(page.getByRole('checkbox', { name: /월요일/ })).toBeVisible();

  await page.goto('/medications');
  for (const name of ['암로디핀', '메트포르민', '로수바스타틴']) {
    await press(page, '일정 추가');
    await field(page, '약 이름').fill(name);
    if (name === '메트포르민') await press(page, '시간 추가');
    await press(page, '저장');
    await expect(button(page, new RegExp(name))).toBeVisible();
  }
  await page.goto('/');
  await press(page, /^모두 복용/);
  await expect(page.getByRole('radio', { name: '복용', checked: true })).toHaveCount(3);
  await expect(button(page, '6 포인트')).toBeVisible();

  await campus.nextDay(14);
  await page.reload();
  await press(page, '지난 계획 이어 가기');
  await page.getByRole('checkbox', { name: '점심 먹고 걷기' }).click();
  await sees(page, '7번 중 1번 완료');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});
