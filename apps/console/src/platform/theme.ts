import { palettes, type Colors } from '@campus/domain/look';
import { createTheme, type CSSVariablesResolver } from '@mantine/core';

export const theme = createTheme({
  primaryColor: 'green',
  defaultRadius: 'md',
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: 'system-ui, sans-serif',
  // Large text needs the room, so gaps do not grow with it, and headings only as far as a word still fits.
  spacing: { xs: '8px', sm: '12px', md: '16px', lg: '20px', xl: '32px' },
  radius: { md: '12px', lg: '16px' },
  fontSizes: { xl: 'min(1.25rem, 11vw)' },
  headings: {
    fontWeight: '600',
    sizes: { h1: { fontSize: 'min(1.75rem, 13vw)' }, h2: { fontSize: 'min(1.25rem, 11vw)' } },
  },
  components: {
    Checkbox: { defaultProps: { radius: 'sm', iconColor: 'var(--onAction)' } },
    Radio: { defaultProps: { iconColor: 'var(--onAction)' } },
    Code: { defaultProps: { color: 'var(--sunken)' } },
    Notification: { defaultProps: { withBorder: true } },
    Input: { defaultProps: { size: 'md' } },
  },
});

/** Each colour is also a CSS variable of its name. */
const variablesOf = (palette: Colors): Record<string, string> => ({
  ...Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
  '--mantine-color-body': palette.card,
  '--mantine-color-text': palette.text,
  '--mantine-color-dimmed': palette.muted,
  '--mantine-color-placeholder': palette.muted,
  '--mantine-color-error': palette.risk,
  '--mantine-color-anchor': palette.action,
  '--mantine-color-default': palette.card,
  '--mantine-color-default-hover': palette.sunken,
  '--mantine-color-default-color': palette.text,
  '--mantine-color-default-border': palette.border,
  '--mantine-color-disabled': palette.sunken,
  '--mantine-color-green-filled': palette.action,
  '--mantine-color-green-filled-hover': `color-mix(in srgb, ${palette.action} 88%, ${palette.card})`,
  '--mantine-color-green-light': palette.actionTint,
  '--mantine-color-green-light-hover': palette.actionTint,
  '--mantine-color-green-light-color': palette.action,
  '--mantine-color-yellow-light': palette.cautionTint,
  '--mantine-color-red-light': palette.riskTint,
});

export const variables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(palettes.light),
  dark: variablesOf(palettes.dark),
});
