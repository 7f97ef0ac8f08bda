// Each of these runs in the page, and lists what is wrong there.

/** The texts that run off the side of the screen or out of the box that holds them. */
export function spilledTexts() {
  const sideways = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || sideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && text.textContent && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const holder = text.parentElement.getBoundingClientRect();
      const offScreen = (box.left < -1 || box.right > innerWidth + 1) && !sideways(text);
      const outOfHolder =
        box.left < holder.left - 1 || box.right > holder.right + 1 || box.bottom > holder.bottom + 1;
      const cut =
        text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
      return offScreen || outOfHolder || cut;
    })
    .map((text) => text.textContent);
}

/** The words that start on one line and end on the next. */
export function brokenWords() {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text; (text = texts.nextNode());) {
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\p{M}\d]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

/** The values and hints that are wider than their one-line field. */
export function cutFields() {
  const ruler = document.createElement('canvas').getContext('2d');
  return [...document.querySelectorAll('input')]
    .filter((input) => input.checkVisibility() && !['date', 'time'].includes(input.type))
    .flatMap((input) => {
      const { fontSize, fontFamily } = getComputedStyle(input);
      ruler.font = `${fontSize} ${fontFamily}`;
      const shown = input.value || input.placeholder;
      return ruler.measureText(shown).width > input.clientWidth ? [shown] : [];
    });
}

/** The controls that are too small for a thumb. */
export function smallTargets() {
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab', 'combobox'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll<HTMLElement>([...roles, 'input', 'textarea'].join())]
    .filter(
      (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}
