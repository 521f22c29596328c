import { ApiError } from '@campus/contract';
import { linkCheckups } from '@campus/contract/checkups';
import type { Arrival } from '@campus/contract/outside';
import { useState, type ReactElement } from 'react';
import type { Action } from '@/platform/action';
import { useServerAction } from '@/platform/data';
import { counted, t } from '@/platform/i18n';
import { leaveFor, onPhone } from '@/platform/outside';
import { Button, Notice, toast } from '@/ui';
import { CheckupSheet } from './checkup-sheet';

/** With `null`, the member has come back from a clinic's sign-in that this device did not begin. */
export function useLinking(onLinked?: () => void): Action<[arrival?: Arrival | null]> {
  return useServerAction(
    async (api, arrival?: Arrival | null) => {
      if (arrival === null) throw new ApiError(0, 'import_failed', 'This device began no sign-in.');
      const { linked, signInFirst } = await api(linkCheckups, { body: { onPhone, arrival } });
      if (signInFirst) return leaveFor(signInFirst);
      const { found = 0, added = 0 } = linked ?? {};
      toast(
        found === 0
          ? t('The provider has no checkups for you', '연동할 검진 기록이 없어요')
          : added === 0
            ? t('Your checkups are up to date', '새로 가져올 검진 기록이 없어요')
            : counted(added, 'checkup added', 'checkups added', '건의 검진 기록을 가져왔어요'),
      );
      onLinked?.();
    },
    {
      import_failed: t(
        'The provider did not give your records. Try again later, or add them yourself.',
        '검진 기관에서 기록을 받지 못했어요. 나중에 다시 시도하거나 직접 추가해 주세요.',
      ),
      no_provider: t(
        'Your campus has no checkup provider yet. You can import a file, or add checkups yourself.',
        '학교에 연동된 검진 기관이 아직 없어요. 파일을 가져오거나 직접 추가할 수 있어요.',
      ),
    },
  );
}

export function LinkFailure({ error }: { error: string | undefined }): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <Notice tone="risk" title={t('Import failed', '가져오지 못했어요')} text={error}>
      <Button label={t('Enter a checkup by hand', '검진 결과 직접 입력')} onPress={() => setAdding(true)} />
      {adding && <CheckupSheet onClose={() => setAdding(false)} />}
    </Notice>
  );
}
