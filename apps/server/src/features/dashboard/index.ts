import { getDashboard } from '@campus/contract/dashboard';
import { SECOND } from '@campus/domain/time';
import type { Context, Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { countFigures, type Figures } from './figures.ts';

const FRESH_FOR = 2 * SECOND;

interface Tally {
  last?: { figures: Figures; finishedAt: number };
  counting?: Promise<Figures>;
}

/** Counting takes seconds on a large campus, so a request gets the last figures and sets off the next count. */
const tallies = new WeakMap<Context, Tally>();

function recount(context: Context): Promise<Figures> {
  const tally = tallies.get(context) ?? {};
  tallies.set(context, tally);
  return (tally.counting ??= countFigures(context)
    .then((figures) => (tally.last = { figures, finishedAt: context.clock.now() }).figures)
    .finally(() => (tally.counting = undefined)));
}

export const dashboardFeature: Feature = {
  name: 'dashboard',
  jobs: [
    {
      name: 'count-dashboard',
      schedule: '30 * * * *',
      run: async (context) => void (await recount(context)),
    },
  ],
  endpoints: (context) => [
    endpoint(getDashboard, async ({ query }) => {
      const last = tallies.get(context)?.last;
      const isRecounting = !last || Math.abs(context.clock.now() - last.finishedAt) > FRESH_FOR;
      if (!last || (isRecounting && query.fresh)) return { ...(await recount(context)), isRecounting: false };
      if (isRecounting)
        recount(context).catch((err: unknown) => context.log.error({ err }, 'could not count the dashboard'));
      return { ...last.figures, isRecounting };
    }),
  ],
};
