import { observable, useObservable } from '@/platform/observable';

// react-native-web's own hook asks the browser at every render and listens once per caller. One value serves all.
const dark = matchMedia('(prefers-color-scheme: dark)');
const isDark = observable(dark.matches);
dark.addEventListener('change', ({ matches }) => isDark.set(matches));

export const useColorScheme = (): 'light' | 'dark' => (useObservable(isDark) ? 'dark' : 'light');
