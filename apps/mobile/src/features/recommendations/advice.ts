import { errorCode, UNREACHABLE } from '@campus/contract';
import { OWN_ROW_ID, withdrawConsent } from '@campus/contract/accounts';
import { getRecommendations, recommendations, type Advice } from '@campus/contract/recommendations';
import { measurements } from '@campus/contract/records';
import { recommendByRules } from '@campus/domain/recommendation-rules';
import { factsOf } from '@campus/domain/recommendations';
import { yearOf } from '@campus/domain/time';
import { useState } from 'react';
import { usePreferences, useProfile } from '@/features/accounts';
import { useCheckups, useLens } from '@/features/checkups';
import { useResponses } from '@/features/questionnaires';
import type { Action } from '@/platform/action';
import { useSync, useRow, useRows, useServerAction, useStore, useToday } from '@/platform/data';
import { language, t } from '@/platform/i18n';

type Shown = Pick<Advice, 'items' | 'createdAt' | 'shared' | 'refreshedDay'>;

interface Request {
  refresh?: boolean;
  declinesAi?: boolean;
}

/** The server's list or, when the server is out of reach, the same rules run on this device. */
export function useAdvice(): {
  advice: Shown | undefined;
  isLoading: boolean;
  getting: Action<[Request]>;
} {
  const store = useStore();
  const stored = useRow(recommendations, OWN_ROW_ID);
  const [workedOutAt, setWorkedOutAt] = useState<number>();
  const profile = useProfile();
  const weighed = useRows(measurements, { group: 'weight', order: 'desc', limit: 1 }).data[0]?.data;
  const data = {
    hidesDiet: usePreferences().hideWeightAndDiet,
    checkups: useCheckups().data,
    lens: useLens(),
    responses: useResponses().data,
    latestWeightKg: weighed?.type === 'weight' ? weighed.value1 : undefined,
    year: yearOf(useToday()),
  };
  const { online, syncNow } = useSync();
  const getting = useServerAction(
    async (api, { refresh = false, declinesAi }: Request) => {
      if (!online) return setWorkedOutAt(store.now());
      // The answers that were just given must be there first.
      await syncNow();
      try {
        if (declinesAi) await api(withdrawConsent, { params: { kind: 'outsideAi' } });
        await api(getRecommendations, { body: { language: language.get(), refresh } });
        setWorkedOutAt(undefined);
      } catch (error) {
        if (![UNREACHABLE, 'database_unavailable'].includes(errorCode(error) ?? '')) throw error;
        setWorkedOutAt(store.now());
      }
    },
    { refresh_used: t('You can refresh again tomorrow.', '내일 다시 새로 받을 수 있어요.') },
  );
  // A list from before weight and diet were hidden may name them, in a reason as well as in an item.
  const isUnfit = data.hidesDiet && !stored.data?.hidesDiet && Boolean(stored.data?.items.length);
  const createdAt = workedOutAt ?? (isUnfit ? stored.data?.createdAt : undefined);
  const advice =
    createdAt && profile
      ? {
          items: recommendByRules(factsOf({ ...data, profile })),
          createdAt,
          refreshedDay: stored.data?.refreshedDay,
        }
      : stored.data;
  return {
    advice: advice?.items.length ? advice : undefined,
    isLoading: stored.isLoading,
    getting,
  };
}
