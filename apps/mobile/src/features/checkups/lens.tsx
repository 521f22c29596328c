import { checkups, RANGES_ID, referenceRanges } from '@campus/contract/checkups';
import {
  defaultRanges,
  flagOf,
  indicators,
  shownRange,
  shownUnit,
  shownValue,
  type Checkup,
  type IndicatorCode,
  type Lens,
  type Observed,
} from '@campus/domain/checkups';
import { yearOf } from '@campus/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { usePreferences, useProfile } from '@/features/accounts';
import { useRow, useRows, type Live } from '@/platform/data';
import { formatNumber, said, t } from '@/platform/i18n';
import { Badge, Figure, LARGE_TEXT, ListRow, Stack, useTextScale } from '@/ui';

export const useLens = (): Lens => ({
  ranges: useRow(referenceRanges, RANGES_ID).data ?? defaultRanges,
  sex: useProfile()?.sex ?? 'unspecified',
  glucoseUnit: usePreferences().glucoseUnit,
});

/** Oldest first. */
export function useCheckups(): Live<Checkup[]> {
  const { data, isLoading } = useRows(checkups);
  return { data: data.map((row) => row.data), isLoading };
}

export const formatValue = (lens: Lens, code: IndicatorCode, value: number): string =>
  `${formatNumber(shownValue(lens, code, value), 2)} ${shownUnit(lens, code)}`;

export function flagText(
  lens: Lens,
  code: IndicatorCode,
  { value, fastingUnknown }: Omit<Observed, 'date'>,
): { text: string; color: 'risk' | 'caution' } | undefined {
  const flag = flagOf(lens, code, value);
  if (!flag) return undefined;
  const word = flag.direction === 'high' ? t('High', '높음') : t('Low', '낮음');
  return {
    text: fastingUnknown ? t(`${word} if fasting`, `공복이었다면 ${word}`) : word,
    color: flag.seeClinician && !fastingUnknown ? 'risk' : 'caution',
  };
}

export function rangeText(lens: Lens, code: IndicatorCode): string {
  const { low, high } = shownRange(lens, code);
  const unit = shownUnit(lens, code);
  if (low !== undefined && high !== undefined) return `${low}–${high} ${unit}`;
  return low === undefined
    ? t(`up to ${high} ${unit}`, `${high} ${unit} 이하`)
    : t(`${low} ${unit} and over`, `${low} ${unit} 이상`);
}

/** "Up 9 since 2022". */
export function changeText(
  lens: Lens,
  code: IndicatorCode,
  latest: Observed,
  before: Observed | undefined,
): string | undefined {
  if (!before) return undefined;
  const change = shownValue(lens, code, latest.value) - shownValue(lens, code, before.value);
  const [amount, year] = [formatNumber(Math.abs(change), 2), yearOf(before.date)];
  if (change === 0) return t(`same as in ${year}`, `${year}년과 같아요`);
  return change > 0
    ? t(`up ${amount} since ${year}`, `${year}년보다 ${amount} 올랐어요`)
    : t(`down ${amount} since ${year}`, `${year}년보다 ${amount} 내렸어요`);
}

export const nameOf = (code: IndicatorCode, fastingUnknown?: boolean): string =>
  code === 'GLU' && fastingUnknown
    ? t('Glucose (fasting not stated)', '혈당(공복 여부 모름)')
    : said(indicators[code].name);

export function IndicatorRow({
  code,
  latest,
  before,
  children,
}: {
  code: IndicatorCode;
  latest: Observed;
  before?: Observed;
  /** Shown before the value. */
  children?: ReactNode;
}): ReactElement {
  const lens = useLens();
  const flag = flagText(lens, code, latest);
  const isLarge = useTextScale() >= LARGE_TEXT;
  return (
    <ListRow
      title={nameOf(code, latest.fastingUnknown)}
      detail={changeText(lens, code, latest, before)}
      href={`/checkups/indicators/${code}`}
    >
      {children}
      <Stack
        gap={0}
        style={{ alignItems: isLarge ? 'flex-start' : 'flex-end', minWidth: 84, maxWidth: '100%' }}
      >
        <Figure
          size="heading"
          value={formatNumber(shownValue(lens, code, latest.value), 2)}
          unit={shownUnit(lens, code)}
        />
        {flag && <Badge tone={flag.color} label={flag.text} />}
      </Stack>
    </ListRow>
  );
}
