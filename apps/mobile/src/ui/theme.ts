import { useColorScheme, useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';

const light = {
  ground: '#F7F5F0',
  card: '#FFFFFF',
  sunken: '#EEEBE3',
  line: '#E3DFD5',
  border: '#83897F',
  scrim: '#00000066',
  text: '#1B211D',
  muted: '#59615B',
  action: '#14573D',
  onAction: '#FFFFFF',
  actionTint: '#E2EFE7',
  caution: '#845200',
  cautionTint: '#FBEFD5',
  risk: '#B0261E',
  riskTint: '#FBE6E3',
  weight: '#6A4FB8',
  bp: '#A8357A',
  glucose: '#1D66B3',
  medication: '#0B7078',
  diet: '#55701A',
  activity: '#3F4FB0',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  ground: '#121513',
  card: '#1D221F',
  sunken: '#282E2A',
  line: '#333A36',
  border: '#7C867F',
  scrim: '#000000AA',
  text: '#EEF1EC',
  muted: '#A7B0A9',
  action: '#7BD0A4',
  onAction: '#0B2519',
  actionTint: '#1C382A',
  caution: '#F0BE62',
  cautionTint: '#3A2E14',
  risk: '#FF9C92',
  riskTint: '#41201D',
  weight: '#B9A5F5',
  bp: '#F09BCB',
  glucose: '#8DBEF5',
  medication: '#6FD0D8',
  diet: '#B3D06E',
  activity: '#A6B1F7',
};

export const printColors = light;

export const useColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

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
export const TAP_SIZE = 44;
/** From this text scale on, icons give their room to the words. */
export const LARGE_TEXT = 1.5;
export const READABLE_WIDTH = 720;
export const pressedStyle = { opacity: 0.6 } as const;

export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

/** The window's width as text finds it: half as much when text is twice as large. */
export const useRoom = (): number => useWindowDimensions().width / useTextScale();
