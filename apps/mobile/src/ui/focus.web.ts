import type { KeyboardEvent } from 'react';

const SHEET = '[aria-modal=true]';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** The last control used on each screen, and the last screen used. */
const lastOn = new WeakMap<Element, HTMLElement>();
let lastScreen: HTMLElement | null = null;
let usesKeyboard = false;

document.addEventListener('focusin', ({ target }) => {
  const screen = (target as HTMLElement).closest('main');
  if (screen) lastOn.set((lastScreen = screen), target as HTMLElement);
});
document.addEventListener('keydown', () => (usesKeyboard = true), true);
document.addEventListener('pointerdown', () => (usesKeyboard = false), true);

/** Focuses where the member left this screen, or else its title. */
export function focusOnArrival(screen: HTMLElement | null): void {
  lastScreen = screen;
  requestAnimationFrame(() => {
    if (!screen || screen !== lastScreen || screen.contains(document.activeElement)) return;
    if (document.querySelector(SHEET) || document.activeElement?.closest('[role=status]')) return;
    const last = lastOn.get(screen);
    // A field would bring up a phone's keyboard.
    if (usesKeyboard || !last?.matches('input')) last?.focus({ preventScroll: true });
    if (document.activeElement !== last) screen.querySelector('h1')?.focus({ preventScroll: true });
  });
}

/** After a sheet closes. The modal's own attempt fails when a field in it took the focus first. */
export const returnFocus = (): void => focusOnArrival(lastScreen);

/** Brings the first field with an error into view, once the errors are drawn. */
export const focusFirstProblem = (): void =>
  void requestAnimationFrame(() => {
    const field = (document.querySelector(SHEET) ?? lastScreen)?.querySelector('[role=alert]')?.parentElement;
    field?.querySelector<HTMLElement>('input, textarea, [tabindex="0"]')?.focus({ preventScroll: true });
    field?.scrollIntoView({ block: 'nearest' });
  });

/** For a button that goes away before Tab could reach it. */
export function offerToKeyboard(area: HTMLElement | null): void {
  if (usesKeyboard) area?.querySelector('button')?.focus();
}

export const holdsFocus = (area: HTMLElement | null): boolean =>
  area?.contains(document.activeElement) ?? false;

/** Props that let the arrow keys move through a radio group. */
export const arrowKeys = (selects: boolean): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const radios = [...event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]')];
    const next = radios.at((radios.indexOf(event.target as HTMLElement) + step) % radios.length);
    next?.focus();
    if (selects) next?.click();
  },
});
