import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit of the system text size, for content that scrolls. */
export const MAX_FONT_SCALE = 2;
/** The limit for pinned areas, which must leave room for the content. */
export const PINNED_FONT_SCALE = 1.4;
/** The limit for text in a container that cannot grow. */
export const COMPACT_FONT_SCALE = 1.2;

/** Large type grows less than body text, as it does in the systems' own text styles. */
const MAX_SCALED_FONT_SIZE = 32;
const MIN_WIDTH_FOR_COLUMNS = 300;

/** Limits the font scale of every text inside it. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);

export function getFontScaleLimit(fontSize: number): number {
  return Math.max(COMPACT_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize);
}

/** The scale of body text here, for a size that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(FontScaleLimit));
}

/** True when the window's width, divided by the font scale, is below `minWidth`. */
export function useIsNarrow(minWidth: number): boolean {
  return useWindowDimensions().width / useFontScale() < minWidth;
}

/** True when text is too large for columns, so that content must be stacked. */
export function useIsLargeText(): boolean {
  return useIsNarrow(MIN_WIDTH_FOR_COLUMNS);
}
