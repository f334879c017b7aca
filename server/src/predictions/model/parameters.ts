import inPlayParameters from './inPlayParameters.json' with { type: 'json' };
import preMatchParameters from './preMatchParameters.json' with { type: 'json' };

/** Written by `npm run fit:pre-match` and `npm run fit:in-play`; docs/predictions.md explains the terms. */
export const PRE_MATCH_PARAMETERS = preMatchParameters;
export const IN_PLAY_PARAMETERS = inPlayParameters;

export type PreMatchParameters = typeof PRE_MATCH_PARAMETERS;
export type InPlayParameters = typeof IN_PLAY_PARAMETERS;
