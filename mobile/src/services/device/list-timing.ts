/** On a phone, lists already add their rows on a timer. */
export function keepListsFilling(): void {}
