import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './styles.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { queries } from './api';
import { language } from './i18n';
import { keepFocus } from './keep-focus';
import { theme, variables } from './theme';

export function mount(page: ReactNode): void {
  document.documentElement.lang = language;
  keepFocus();
  createRoot(document.getElementById('root') as HTMLElement, {
    // A page that cannot be fetched offline says so itself.
    onCaughtError: (error) => navigator.onLine && console.error(error),
  }).render(
    <MantineProvider theme={theme} defaultColorScheme="auto" cssVariablesResolver={variables}>
      <Notifications position="top-center" containerWidth={280} limit={2} autoClose={2500} />
      <QueryClientProvider client={queries}>{page}</QueryClientProvider>
    </MantineProvider>,
  );
}
