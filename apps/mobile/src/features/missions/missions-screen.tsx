import type { ReactElement } from 'react';
import { t } from '@/platform/i18n';
import { Card, EmptyState, optionsOf, Screen } from '@/ui';
import { MissionRow, useMissions } from './cards';

export default function MissionsScreen(): ReactElement {
  const { data, isLoading } = useMissions();
  return (
    <Screen title={t('Missions', '미션')} parent="/campus" loading={isLoading}>
      {data.length === 0 && (
        <EmptyState
          icon="flag"
          title={t('No missions yet – check back soon', '아직 미션이 없어요. 곧 다시 확인해 주세요')}
        />
      )}
      {optionsOf({
        active: t('Running now', '진행 중'),
        upcoming: t('Coming up', '예정'),
        closed: t('Past', '지난 미션'),
      }).map(({ value, label }) => {
        const some = data.filter(({ phase }) => phase === value);
        return (
          some.length > 0 && (
            <Card key={value} title={label}>
              {some.map((listed) => (
                <MissionRow key={listed.id} {...listed} />
              ))}
            </Card>
          )
        );
      })}
    </Screen>
  );
}
