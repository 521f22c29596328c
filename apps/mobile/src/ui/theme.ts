import { palettes, type Color, type Colors } from '@campus/domain/look';
import { useWindowDimensions } from 'react-native';
import { useColorScheme } from './color-scheme';
import { useTextScale } from './text-scale';

export type { Color } from '@campus/domain/look';

export const printColors = palettes.light;

export const useColors = (): Colors => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];

export type Tone = 'neutral' | 'good' | 'caution' | 'risk';

export const tones: Record<Tone, { ink: Color; tint: Color }> = {
  neutral: { ink: 'muted', tint: 'sunken' },
  good: { ink: 'action', tint: 'actionTint' },
  caution: { ink: 'caution', tint: 'cautionTint' },
  risk: { ink: 'risk', tint: 'riskTint' },
};

/** Steps of the 4 px grid. */
export const space = (steps: number): number => steps * 4;
export const radius = { card: 16, control: 12, round: 999 } as const;
/** The font of React Native's text in a browser, for what is drawn without it. */
export const WEB_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
export const TAP_SIZE = 44;
/** From this text scale on, icons give their room to the words. */
export const LARGE_TEXT = 1.5;
export const READABLE_WIDTH = 720;
export const pressedStyle = { opacity: 0.6 } as const;

export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

/** The window's width as text finds it: half as much when text is twice as large. */
export const useRoom = (): number => useWindowDimensions().width / useTextScale();
