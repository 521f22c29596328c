import { ApiError } from '@campus/contract';
import { OWN_ROW_ID } from '@campus/contract/accounts';
import { getRecommendations, recommendations } from '@campus/contract/recommendations';
import { completeAiItems, recommendByRules } from '@campus/domain/recommendation-rules';
import type { Language } from '@campus/domain/text';
import { DAY, dayInZone, yearOf } from '@campus/domain/time';
import type { Context, Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { countHit, type RateLimit } from '../../platform/rate-limit.ts';
import { hashToken } from '../../platform/secrets.ts';
import { hasConsent } from '../accounts/index.ts';
import { changeMembers, readMemberRow } from '../sync/index.ts';
import { aiRecommender } from './ai.ts';
import { readFacts } from './facts.ts';

const AI_CALLS: RateLimit = { name: 'ai', hits: 30, per: DAY };

async function recommend(
  context: Context,
  memberId: string,
  language: Language,
  refresh: boolean,
): Promise<void> {
  const { db, clock, config, features, log } = context;
  const today = dayInZone(clock.now(), config.CAMPUS_TIME_ZONE);
  const before = await readMemberRow(db.read, memberId, recommendations, OWN_ROW_ID);
  if (refresh && before?.refreshedDay === today)
    throw new ApiError(409, 'refresh_used', 'Refresh works once a day.');
  const facts = await readFacts(db.read, memberId, yearOf(today));
  const keyOf = (some: typeof facts): string => hashToken(JSON.stringify(some));
  const hasAnswered = !refresh && before?.aiDay === today;
  if (hasAnswered && before.factsKey === keyOf(facts)) return;

  const aiUrl = config.AI_URL ?? features.find((feature) => feature.standInAi)?.standInAi?.(config);
  const wantsAi = aiUrl !== undefined && !hasAnswered && (await hasConsent(db.read, memberId, 'outsideAi'));
  const asksAi =
    wantsAi &&
    (await countHit(context, AI_CALLS, memberId).then(
      () => true,
      () => false,
    ));
  const answer = asksAi
    ? await aiRecommender(config, aiUrl)(facts.shared, language).catch((err: unknown) =>
        log.warn({ err }, 'the AI gave no usable answer'),
      )
    : undefined;
  const spendsRefresh = refresh && (!wantsAi || answer !== undefined);
  const variant = (before?.variant ?? 0) + Number(spendsRefresh);

  await changeMembers(context, [memberId], async (changes) => {
    // While the AI was thinking, the member may have unlinked, or withdrawn the consent.
    const current = asksAi ? await readFacts(changes.tx, memberId, yearOf(today)) : facts;
    const isCurrent =
      asksAi && keyOf(current) === keyOf(facts) && (await hasConsent(changes.tx, memberId, 'outsideAi'));
    changes.put(memberId, recommendations, OWN_ROW_ID, {
      items: answer && isCurrent ? completeAiItems(answer, facts) : recommendByRules(current, variant),
      createdAt: changes.now,
      shared: isCurrent ? facts.shared : undefined,
      hidesDiet: current.hidesDiet,
      factsKey: keyOf(current),
      aiDay: answer ? today : before?.aiDay,
      refreshedDay: spendsRefresh ? today : before?.refreshedDay,
      variant,
    });
  });
}

export const recommendationsFeature: Feature = {
  name: 'recommendations',
  endpoints: (context) => [
    endpoint(getRecommendations, ({ body, caller }) =>
      recommend(context, caller.id, body.language, body.refresh).then(() => ({})),
    ),
  ],
  async onConsentWithdrawn(changes, memberId, kind) {
    const advice = await readMemberRow(changes.tx, memberId, recommendations, OWN_ROW_ID);
    if (advice && (kind === 'checkupLinking' || advice.shared))
      changes.put(memberId, recommendations, OWN_ROW_ID, {
        ...advice,
        items: [],
        shared: undefined,
        factsKey: '',
      });
  },
};
