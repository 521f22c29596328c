/** Runs in the page. Lists what axe does not look for: cut-off text, small targets, and the wrong language. */
export function flawsOnScreen(): string[] {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], noscript');
  const flaws: string[] = [];

  for (const control of scope.querySelectorAll(
    'input, textarea, button, [role=button], [role=link], [role=radio], [role=checkbox]',
  )) {
    const { width, height, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (isShown(control) && Math.min(width, height) < 43.5) flaws.push(`under 44 px: ${name}`);
    if (isShown(control) && right > innerWidth + 1) flaws.push(`off the screen: ${name}`);
  }

  // Product names, units, abbreviations, and what the demo's people, stores and contacts are called.
  const sameInKorean =
    /Campus Health|English|Apple|Google Fit|Withings|Omron|openScale|LibreView|Dexcom|mySugr|Chrome|Linux|Test phone|mmHg|mmol|mL\/min|HbA1c|\S+\.(edu|csv)\S*|\(\w+\)|Library Café|Green Bowl|Student Co-op|Early Birds|Stair Climbers|Lab Lunch Walkers|Night Owls|Library Loop|Walk(er)?$|Walker|Vitamin D|Walk for ten.*|Swap one sweet.*|A short walk.*|Example University|Emergency|\(sample number\)|Campus health centre|Counselling service/g;
  const isForeign = (text: string) =>
    document.documentElement.lang === 'ko'
      ? /[A-Za-z][a-z]{2}/.test(text.replace(sameInKorean, ''))
      : /[가-힣]/.test(text.replace('한국어', ''));
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: parent, textContent: text } = texts.currentNode;
    if (!isShown(parent)) continue;
    if (isForeign(text)) flaws.push(`untranslated: ${text}`);
    const box = (parent.closest('div') ?? parent).getBoundingClientRect();
    for (const { 0: word, index } of text.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (left < -1 || right > Math.min(innerWidth, box.right) + 1) flaws.push(`cut off: ${word}`);
      if (/^\(?\p{L}+[).,]?$/u.test(word) && range.getClientRects().length > 1) flaws.push(`split: ${word}`);
    }
  }
  return [...new Set(flaws)];
}
