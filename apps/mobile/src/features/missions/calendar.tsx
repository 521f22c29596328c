import type { CheckIns, Mission } from '@campus/domain/missions';
import { eachDay, weekStartOf, type IsoDate } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatWhen, t } from '@/platform/i18n';
import { Caption, Icon, MostGrowth, radius, Row, useColors } from '@/ui';
import { EVERY_DAY, weekdayName } from '@/ui/weekday-field';

const cell = { width: '14.28%', alignItems: 'center', paddingVertical: 2 } as const;

export function Calendar({
  mission,
  checkIns,
  today,
}: {
  mission: Mission;
  checkIns: CheckIns;
  today: IsoDate;
}): ReactElement {
  const colors = useColors();
  return (
    <MostGrowth value={1}>
      <Row wrap gap={0}>
        {EVERY_DAY.map((day) => (
          <View key={day} aria-hidden style={cell}>
            <Caption numberOfLines={1}>{weekdayName(day)}</Caption>
          </View>
        ))}
        {eachDay(weekStartOf(mission.startDate), mission.endDate).map((day) => {
          if (day < mission.startDate) return <View key={day} style={cell} />;
          const isMet = (checkIns[day] ?? 0) >= mission.dailyTarget;
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={[formatWhen(day, 'day'), isMet && t('target met', '목표 달성')]
                .filter(Boolean)
                .join(', ')}
              style={cell}
            >
              <View
                style={{
                  minWidth: 34,
                  minHeight: 34,
                  alignItems: 'center',
                  justifyContent: 'center',
                  borderRadius: radius.round,
                  borderWidth: 2,
                  borderColor: day === today ? colors.action : 'transparent',
                  backgroundColor: colors[isMet ? 'action' : 'sunken'],
                }}
              >
                {isMet ? (
                  <Icon name="check" color="onAction" size={16} />
                ) : (
                  <Caption>{Number(day.slice(8))}</Caption>
                )}
              </View>
            </View>
          );
        })}
      </Row>
    </MostGrowth>
  );
}
