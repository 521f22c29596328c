import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { t } from '@/platform/i18n';
import { Icon, IconDisc, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { LARGE_TEXT, radius, space, tones, useColors, type Color, type Tone } from './theme';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text: string | undefined;
  children?: ReactNode;
}

/** Shows nothing without text. */
export function Notice({ tone = 'neutral', icon, title, text, children }: NoticeProps): ReactElement | null {
  const { ink, tint } = tones[tone];
  const backgroundColor = useColors()[tint];
  const hasIcon = useTextScale() < LARGE_TEXT;
  if (!text) return null;
  return (
    <Stack
      role={tone === 'risk' ? 'alert' : undefined}
      gap={2}
      style={{ padding: space(3), borderRadius: radius.control, backgroundColor }}
    >
      <Row style={{ alignItems: 'flex-start' }}>
        {hasIcon && (
          <Icon
            name={icon ?? (tone === 'good' ? 'check' : tone === 'neutral' ? 'info' : 'circleAlert')}
            color={ink}
          />
        )}
        <Stack gap={1} grow>
          {title ? (
            <Text bold color={ink}>
              {title}
            </Text>
          ) : null}
          <Text size={tone === 'neutral' ? 'small' : 'body'}>{text}</Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

export function Failure({ text }: { text: string | undefined }): ReactElement {
  // A phone's screen reader does not speak an alert by itself.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Notice tone="risk" text={text} />;
}

export function Badge({ tone = 'neutral', label }: { tone?: Tone; label: string }): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <View
      style={{
        flexShrink: 1,
        paddingHorizontal: space(2),
        paddingVertical: 2,
        borderRadius: radius.control,
        backgroundColor: useColors()[tint],
      }}
    >
      <Text size="small" bold color={ink}>
        {label}
      </Text>
    </View>
  );
}

export function ProgressBar({
  label,
  percent,
  color = 'action',
}: {
  label: string;
  percent: number;
  color?: Color;
}): ReactElement {
  const colors = useColors();
  const shown = Math.max(0, Math.min(100, Math.round(percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      style={{ height: 8, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.sunken }}
    >
      <View
        style={{ width: `${shown}%`, height: 8, borderRadius: radius.round, backgroundColor: colors[color] }}
      />
    </View>
  );
}

export function Skeleton({ heights = [120, 72, 72] }: { heights?: number[] }): ReactElement {
  const backgroundColor = useColors().sunken;
  return (
    <Stack accessible role="progressbar" aria-label={t('Loading', '불러오는 중')}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: radius.card, backgroundColor }} />
      ))}
    </Stack>
  );
}

export const EmptyState = ({
  icon,
  color,
  title,
  text,
  children,
}: {
  icon: IconName;
  color?: Color;
  title: string;
  text?: string;
  children?: ReactNode;
}): ReactElement => (
  <Stack gap={2} style={{ alignItems: 'center', paddingVertical: space(6) }}>
    <IconDisc name={icon} color={color} size={28} />
    <Text bold centered>
      {title}
    </Text>
    {text ? (
      <Text color="muted" centered>
        {text}
      </Text>
    ) : null}
    {children ? (
      <Stack style={{ minWidth: 224, maxWidth: '100%', paddingTop: space(2) }}>{children}</Stack>
    ) : null}
  </Stack>
);
