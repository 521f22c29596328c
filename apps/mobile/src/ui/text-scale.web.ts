import { observable, useObservable } from '@/platform/observable';

// The browser's text size is the size of a rem, which React Native's `fontScale` does not report.
const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
const scale = observable(measure());
for (const event of ['resize', 'focus']) addEventListener(event, () => scale.set(measure()));

export const useTextScale = (): number => useObservable(scale);
