import type { TeamSide } from '../timeline/timeline.js';

/** Decimal prices before kickoff. */
export type Market = Record<'home' | 'draw' | 'away', number>;

/** Returns null unless all three prices are above 1. */
export function toMarket(
  prices: Partial<Record<keyof Market, number | null>> | null | undefined,
): Market | null {
  const market = { home: prices?.home ?? 0, draw: prices?.draw ?? 0, away: prices?.away ?? 0 };
  return Object.values(market).every(price => price > 1) ? market : null;
}

export function findFavourite(market: Market | null): TeamSide | null {
  if (!market || market.home === market.away) return null;
  return market.home < market.away ? 'home' : 'away';
}
