import { expect, test } from 'vitest';
import { campusForTest } from '../testing/index.ts';
import { scheduleJobs } from './jobs.ts';

test('a start catches up on every job but the compaction, which holds up writes', async () => {
  const { context } = await campusForTest();
  await scheduleJobs(context)();
  const ran = (await context.db.read.selectFrom('job_runs').select('name').execute()).map(({ name }) => name);
  const all = context.features.flatMap(({ jobs = [] }) => jobs.map(({ name }) => name));
  expect(all.filter((name) => !ran.includes(name))).toEqual(['compact']);
});
