import type { IconNode } from 'lucide';
import { createElement, type ReactElement } from 'react';

export const Icon = ({ of, size = 18 }: { of: IconNode; size?: number }): ReactElement => (
  <svg
    aria-hidden
    width={size}
    height={size}
    viewBox="0 0 24 24"
    fill="none"
    stroke="currentColor"
    strokeWidth={2}
    strokeLinecap="round"
    strokeLinejoin="round"
    style={{ flexShrink: 0 }}
  >
    {of.map(([tag, attributes], key) => createElement(tag, { ...attributes, key }))}
  </svg>
);
