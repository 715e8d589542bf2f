import { countCodePoints } from './text';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 lesson", "1,200 lessons". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPrice(cents: number): string {
  return `$${(cents / 100).toFixed(2)}`;
}

/** The message for text over `maxLength` code points, or null when it fits. */
export function describeExcessLength(text: string, maxLength: number): string | null {
  const excess = countCodePoints(text) - maxLength;
  if (excess <= 0) return null;
  return `That’s ${formatCount(excess, 'character')} too long. The limit is ${maxLength}.`;
}
