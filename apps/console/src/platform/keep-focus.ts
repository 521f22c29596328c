/**
 * Browsers drop the focus of a control that is removed, or disabled while it works, and Tab then leaves its dialog.
 * This moves it to the nearest box around the control, and back once the control can take it.
 */
export function keepFocus(): void {
  let path: HTMLElement[] = [];
  let standIn: HTMLElement | undefined;
  document.addEventListener('focusin', (event) => {
    if (event.target === standIn) return;
    standIn = undefined;
    path = event.composedPath().filter((one) => one instanceof HTMLElement);
  });
  new MutationObserver(() => {
    const [control] = path;
    const nearest = path.find((one) => one.isConnected && !one.matches(':disabled'));
    const hasMovedOn = ![document.body, control, standIn].some((one) => one === document.activeElement);
    if (!nearest || hasMovedOn || nearest === (standIn ?? control)) return;
    standIn = nearest === control ? undefined : nearest;
    if (standIn) standIn.tabIndex = -1;
    nearest.focus({ preventScroll: true });
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] });
}
