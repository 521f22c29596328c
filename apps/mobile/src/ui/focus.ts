// A phone moves its own focus. What a browser needs is in `focus.web.ts`.
import type { HostInstance } from 'react-native';

export const focusOnArrival: (screen: HostInstance | null) => void = () => undefined;
export const returnFocus: () => void = () => undefined;
export const focusFirstProblem: () => void = () => undefined;
export const offerToKeyboard: (area: HostInstance | null) => void = () => undefined;
export const holdsFocus: (area: HostInstance | null) => boolean = () => false;
export const arrowKeys: (selects: boolean) => object = () => ({});
