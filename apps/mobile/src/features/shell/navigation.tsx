import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { usePreferences } from '@/features/accounts';
import { t } from '@/platform/i18n';
import {
  BAR_GROWTH,
  Icon,
  MostGrowth,
  pressedStyle,
  radius,
  space,
  startAt,
  TAP_SIZE,
  Text,
  useColors,
  useRoom,
  type IconName,
} from '@/ui';

const destinations = (): { href: string; icon: IconName; label: string; leadsTo: RegExp }[] => [
  { href: '/', icon: 'house', label: t('Home', '홈'), leadsTo: /^\/($|plan|settings|attention)/ },
  {
    href: '/health',
    icon: 'heartPulse',
    label: t('Health', '건강'),
    leadsTo: /^\/(health|checkups|questionnaires|report|recommendations|summary|import)/,
  },
  { href: '/records', icon: 'chartLine', label: t('Records', '기록'), leadsTo: /^\/(records|medications)/ },
  {
    href: '/campus',
    icon: 'school',
    label: t('Campus', '캠퍼스'),
    leadsTo: /^\/(campus|missions|lessons|points|coupons)/,
  },
  { href: '/simulator', icon: 'utensils', label: t('Simulator', '시뮬레이터'), leadsTo: /^\/simulator/ },
];

/** The five tabs: a bar at the bottom, or a rail at the side of a wide window. */
export function Navigation({ rail }: { rail?: boolean }): ReactElement {
  const colors = useColors();
  const isTight = useRoom() < 360;
  const path = usePathname();
  const { hideWeightAndDiet } = usePreferences();
  return (
    <View
      role="navigation"
      style={[
        { borderColor: colors.line, backgroundColor: colors.card },
        rail
          ? { width: 220, padding: space(3), gap: space(1), borderRightWidth: 1 }
          : { flexDirection: 'row', borderTopWidth: 1 },
      ]}
    >
      {rail && (
        <Text size="heading" color="action" style={{ padding: space(3) }}>
          Campus Health
        </Text>
      )}
      {destinations()
        .filter(({ href }) => !(hideWeightAndDiet && href === '/simulator'))
        .map(({ href, icon, label, leadsTo }) => {
          const isCurrent = leadsTo.test(path);
          const color = isCurrent ? 'action' : 'muted';
          const highlight = {
            borderRadius: radius.round,
            backgroundColor: isCurrent ? colors.actionTint : undefined,
          };
          return (
            <Pressable
              key={href}
              role="button"
              aria-label={label}
              aria-current={isCurrent ? 'page' : undefined}
              onPress={() => startAt(href)}
              style={({ pressed }) => [
                { minHeight: TAP_SIZE, alignItems: 'center' },
                rail
                  ? { flexDirection: 'row', ...highlight }
                  : { flex: isTight && href === '/simulator' ? 1.25 : 1, paddingVertical: space(1.5) },
                pressed && pressedStyle,
              ]}
            >
              <View style={[{ paddingVertical: space(1), paddingHorizontal: space(3) }, highlight]}>
                <Icon name={icon} color={color} size={22} />
              </View>
              <MostGrowth value={rail ? BAR_GROWTH : 1.1}>
                <Text size={rail ? 'body' : 'small'} color={color} bold={isCurrent} numberOfLines={1}>
                  {label}
                </Text>
              </MostGrowth>
            </Pressable>
          );
        })}
    </View>
  );
}
