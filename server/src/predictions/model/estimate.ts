/** The normal distribution of one rating. */
export interface Estimate {
  mean: number;
  variance: number;
}

export function createEstimate(mean: number, deviation: number): Estimate {
  return { mean, variance: deviation ** 2 };
}

export function addDrift({ mean, variance }: Estimate, deviation: number): Estimate {
  return { mean, variance: variance + deviation ** 2 };
}

/**
 * A Kalman update without covariances, in place. `error` is the observed minus the predicted value of
 * `sum(added) - sum(subtracted)`; each estimate takes a share of it in proportion to its variance.
 */
export function applyObservation(
  added: Estimate[],
  subtracted: Estimate[],
  error: number,
  noiseDeviation: number,
): void {
  const estimates = [...added, ...subtracted];
  const totalVariance = estimates.reduce((sum, { variance }) => sum + variance, noiseDeviation ** 2);
  estimates.forEach((estimate, index) => {
    const gain = estimate.variance / totalVariance;
    estimate.mean += index < added.length ? gain * error : -gain * error;
    estimate.variance *= 1 - gain;
  });
}
