import { Button, type ButtonProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { formatMoment, formatNumber, t } from '@/platform/i18n';

/** A cell that is sorted and searched by something other than what it shows. */
interface Rich {
  value: string | number;
  show: () => ReactElement | string;
  isFigure?: boolean;
}

export type Cell = string | number | Rich | undefined;

export const valueOf = (cell: Cell): string | number =>
  typeof cell === 'object' ? cell.value : (cell ?? '');
export const isFigure = (cell: Cell): boolean =>
  typeof cell === 'number' || (typeof cell === 'object' && cell.isFigure === true);
export const shownAs = (cell: Cell): ReactElement | string | undefined =>
  typeof cell === 'object' ? cell.show() : typeof cell === 'number' ? formatNumber(cell) : cell;

export const momentCell = (instant: number): Cell => ({ value: instant, show: () => formatMoment(instant) });

export const figureCell = (value: number, text: string): Cell => ({
  value,
  show: () => text,
  isFigure: true,
});

export const badgeCell = (text: string, tone?: 'good' | 'bad'): Cell => ({
  value: text,
  show: () => (
    <span className="badge" data-tone={tone}>
      {text}
    </span>
  ),
});

export const RowButton = ({
  label = t('Edit', '수정'),
  ...button
}: { label?: string; onClick: () => void } & ButtonProps): ReactElement => (
  <Button variant="subtle" px="xs" {...button}>
    {label}
  </Button>
);
