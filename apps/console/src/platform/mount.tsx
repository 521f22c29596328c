import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './styles.css';
import { createTheme, MantineProvider, type CSSVariablesResolver } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { queries } from './api';
import { language } from './i18n';

const theme = createTheme({
  colors: {
    green: [
      '#E2EFE7',
      '#CBE4D6',
      '#A5DABE',
      '#7BD0A4',
      '#7BD0A4',
      '#2F8660',
      '#1E6B4C',
      '#14573D',
      '#104631',
      '#0B2519',
    ],
  },
  primaryColor: 'green',
  primaryShade: 7,
  defaultRadius: 'md',
  respectReducedMotion: true,
  fontFamily: 'system-ui, sans-serif',
  headings: { fontWeight: '600', sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.25rem' } } },
});

const tokens = (
  ground: string,
  card: string,
  muted: string,
  risk: string,
  action: string,
): Record<string, string> => ({
  '--ground': ground,
  '--action': action,
  '--mantine-color-body': card,
  '--mantine-color-dimmed': muted,
  '--mantine-color-placeholder': muted,
  '--mantine-color-error': risk,
});
const variables: CSSVariablesResolver = () => ({
  variables: {},
  light: tokens('#F7F5F0', '#FFFFFF', '#59615B', '#B0261E', '#14573D'),
  dark: tokens('#121513', '#1D221F', '#A7B0A9', '#FF9C92', '#7BD0A4'),
});

export function mount(page: ReactNode): void {
  document.documentElement.lang = language;
  createRoot(document.getElementById('root') as HTMLElement).render(
    <MantineProvider theme={theme} defaultColorScheme="auto" cssVariablesResolver={variables}>
      <Notifications position="bottom-left" />
      <QueryClientProvider client={queries}>{page}</QueryClientProvider>
    </MantineProvider>,
  );
}
