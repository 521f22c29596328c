import { checkups } from '@campus/contract/checkups';
import { historyOf, shownIndicators } from '@campus/domain/checkups';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { useRow, useStore } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { Button, Caption, Card, EmptyState, goBack, removeWithUndo, Screen } from '@/ui';
import { CheckupSheet } from './checkup-sheet';
import { IndicatorRow } from './lens';

export default function CheckupScreen(): ReactElement {
  const store = useStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, isLoading } = useRow(checkups, id);
  const codes = shownIndicators(usePreferences().hideWeightAndDiet);
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      title={data ? formatWhen(data.date) : t('Checkup', '건강검진')}
      parent="/checkups"
      loading={isLoading}
    >
      {data ? (
        <>
          <Card>
            {codes.flatMap((code) =>
              historyOf([data], code).map((latest) => (
                <IndicatorRow key={code} code={code} latest={latest} />
              )),
            )}
          </Card>
          {data.source === 'linked' ? (
            <Caption>
              {t(
                'This came from your checkup provider. To remove it, unlink in Settings.',
                '검진 기관에서 받은 결과예요. 지우려면 설정에서 연동을 해제하세요.',
              )}
            </Caption>
          ) : (
            <>
              <Button
                kind="secondary"
                icon="pencil"
                label={t('Edit', '수정')}
                onPress={() => setEditing(true)}
              />
              <Button
                kind="plain"
                icon="trash"
                label={t('Delete', '삭제')}
                onPress={() => {
                  removeWithUndo(store, checkups, { id, data });
                  goBack('/checkups');
                }}
              />
            </>
          )}
          {editing && <CheckupSheet editing={{ id, data }} onClose={() => setEditing(false)} />}
        </>
      ) : (
        <EmptyState
          icon="stethoscope"
          title={t('This checkup is not here any more', '이 검진 기록은 더 이상 없어요')}
        />
      )}
    </Screen>
  );
}
