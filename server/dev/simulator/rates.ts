// Tuned to 1,066 real matches. test/simulator/calibration.test.ts holds their figures.

/** Per team and playing minute, when neither side dominates. */
export const RATES = {
  nonDangerousAttacks: 0.537,
  dangerousAttacks: 0.488,
  shots: 0.106,
  corners: 0.0455,
  fouls: 0.129,
};

export const PROBABILITIES = {
  shotOnTarget: 0.36,
  goalPerShotOnTarget: 0.303,
  ownGoalPerCorner: 0.0077,
  penaltyPerGoal: 0.073,
  yellowPerFoul: 0.152,
  redPerFoul: 0.0028,
  /** A booked player is more careful, so most second bookings go to a teammate. */
  secondYellow: 0.14,
};

/** Dominance is the logarithm of the factor on the home side's shot rate; the away side gets the inverse. */
export const DOMINANCE = {
  homeAdvantage: 0.115,
  matchStandardDeviation: 0.12,
  noiseStandardDeviation: 0.42,
  /** Correlation between consecutive minutes, which gives the noise a time constant of about 10 minutes. */
  noiseAutocorrelation: 0.9,
  trailingBonus: 0.07,
  redCardPenalty: 0.3,
  dangerousAttackExponent: 0.72,
  possessionSlope: 2,
  /** Playing at home helps possession less than it helps shots. */
  possessionOffset: -0.08,
};

/** How much of a difference in club strength also shows in the finishing. */
export const FINISHING_EXPONENT = 0.55;

/** On the log scale: the home side finishes better and is booked less. */
export const HOME_BIAS = { finishing: 0.035, cards: -0.06 };

/** Factors by 15-minute period. */
export const GOAL_PERIOD_FACTORS = [0.74, 1.05, 0.9, 1.1, 1.15, 1.15];
export const CARD_PERIOD_FACTORS = [0.36, 0.65, 0.91, 1.02, 1.19, 1.64];
