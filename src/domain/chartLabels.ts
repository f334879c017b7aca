/** Returns `labels` sorted by `y` and moved so that they are `minGap` apart and none exceeds `maxY`. */
export function separateLabels<Label extends { y: number }>(
  labels: readonly Label[],
  minGap: number,
  maxY: number,
): Label[] {
  let previousY = -Infinity;
  return [...labels]
    .sort((a, b) => a.y - b.y)
    .map((label, index) => {
      const laterLabelCount = labels.length - 1 - index;
      previousY = Math.min(Math.max(label.y, previousY + minGap), maxY - laterLabelCount * minGap);
      return { ...label, y: previousY };
    });
}
