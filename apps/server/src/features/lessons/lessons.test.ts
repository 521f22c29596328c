import {
  addStarterLessons,
  completeLesson,
  lessons,
  listLessons,
  saveLesson,
  uploadLessonImage,
} from '@campus/contract/lessons';
import { DAYS_UNTIL_PURGE } from '@campus/domain/accounts';
import { lessonHtml } from '@campus/domain/lesson-page';
import { authoredLessonSchema } from '@campus/domain/lessons';
import { EARNING_RECORDS_PER_DAY, POINTS_PER_RECORD } from '@campus/domain/points';
import { expect, test } from 'vitest';
import { campusForTest, outcome, upload } from '../../testing/index.ts';
import { starterLessons } from './starter/index.ts';

test('the answer never leaves the server, and a lesson pays once however it is edited', async () => {
  const campus = await campusForTest();
  const [{ api }, member] = [await campus.staff(), await campus.member()];
  await api(addStarterLessons, { body: { status: 'published' } });
  const all = (await api(listLessons)).lessons;
  expect(
    all.filter(({ lesson }) => authoredLessonSchema.parse(lesson).body.ko && lesson.body.en),
  ).toHaveLength(20);
  const device = await member.device();
  await device.sync();
  expect(JSON.stringify(await device.store.list(lessons))).not.toMatch(/answerIndex|explanation/);

  const [quiz, reflect] = ['quiz', 'reflect'].map((type) =>
    all.find(({ lesson }) => lesson.activity.type === type),
  );
  const { answerIndex, explanation } = quiz.lesson.activity;
  const answer = (body, { id } = quiz) => member.api(completeLesson, { params: { id }, body });
  expect(await answer({ answerIndex: answerIndex + 1 })).toEqual({ completed: false, explanation });
  expect(await outcome(answer({ reflection: '  ' }, reflect))).toBe('answer_needed');
  await Promise.all([answer({ answerIndex }), answer({ answerIndex })]);
  await api(saveLesson, {
    params: quiz,
    body: { status: 'published', lesson: { ...quiz.lesson, points: 500 } },
  });
  expect([await answer({ answerIndex }), await member.balance()]).toEqual([
    { completed: true, points: 5 },
    5,
  ]);
});

test('deleting an account to take the starter library again costs more points than it earns', () => {
  const forgone = (DAYS_UNTIL_PURGE - 1) * EARNING_RECORDS_PER_DAY * POINTS_PER_RECORD;
  expect(starterLessons.reduce((sum, { lesson }) => sum + lesson.points, 0)).toBeLessThan(forgone);
});

test('each starter lesson shows a picture of its own in both languages', async () => {
  const { app } = await campusForTest();
  const drawn = new Set();
  for (const body of starterLessons.flatMap(({ lesson }) => Object.values(lesson.body))) {
    const reply = await app.inject(/<img src="(.+?)"/.exec(lessonHtml(body))[1]);
    expect(reply.headers['content-type']).toContain('image/svg+xml');
    drawn.add(reply.body);
  }
  expect(drawn.size).toBe(starterLessons.length);
});

test('an SVG, and an image over the limit, are refused', async () => {
  const campus = await campusForTest();
  const { headers } = await campus.staff();
  const send = async (bytes) => (await upload(campus, headers, uploadLessonImage.path, bytes)).json().code;
  expect([
    await send('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    await send(Buffer.alloc(6 * 2 ** 20)),
  ]).toEqual(['not_an_image', 'too_large']);
});
