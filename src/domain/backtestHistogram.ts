const MAX_BIN_COUNT = 13;
const BIN_WIDTHS = [1, 2, 3, 5, 10];
/** A bin is one of the busiest when it reaches this share of the tallest. */
const BUSY_SHARE = 0.8;

export interface MinuteBin {
  firstMinute: number;
  lastMinute: number;
  count: number;
  isBusy: boolean;
}

/** Groups `countsByMinute` into at most 13 equal bins that span the minutes with triggers. */
export function binTriggerMinutes(countsByMinute: number[]): MinuteBin[] {
  const minutes = countsByMinute.flatMap((count, minute) => (count > 0 ? [minute] : []));
  if (minutes.length === 0) return [];
  const first = Math.min(...minutes);
  const last = Math.max(...minutes);
  const countBins = (width: number) => Math.floor(last / width) - Math.floor(first / width) + 1;
  const width =
    BIN_WIDTHS.find(candidate => countBins(candidate) <= MAX_BIN_COUNT) ?? Math.max(...BIN_WIDTHS);

  const bins = Array.from({ length: countBins(width) }, (_, index) => {
    const firstMinute = (Math.floor(first / width) + index) * width;
    const count = countsByMinute
      .slice(firstMinute, firstMinute + width)
      .reduce((sum, value) => sum + value, 0);
    return { firstMinute, lastMinute: Math.min(firstMinute + width - 1, last), count };
  });
  const maxCount = Math.max(...bins.map(bin => bin.count));
  return bins.map(bin => ({ ...bin, isBusy: bin.count >= BUSY_SHARE * maxCount }));
}
