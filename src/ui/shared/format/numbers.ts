/** Formats a `fraction` of 0.452 as "45%", or as "45.2%" with `decimalCount` 1. */
export function formatPercent(fraction: number, decimalCount = 0): string {
  return `${(fraction * 100).toFixed(decimalCount)}%`;
}

/** "+6", "−5" or "0" */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}
