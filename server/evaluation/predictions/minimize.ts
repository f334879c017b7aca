import { clamp } from '../../src/predictions/model/clamp.js';

export interface ParameterRange {
  initial: number;
  minimum: number;
  maximum: number;
}

const INITIAL_STEP_SHARE = 0.08;
const STEP_GROWTH = 1.5;
const STEP_DECAY = 0.4;
const SIGNIFICANT_DIGITS = 3;

export function createRange(initial: number, minimum: number, maximum: number): ParameterRange {
  return { initial, minimum, maximum };
}

export function getInitialValues<Name extends string>(ranges: Record<Name, ParameterRange>) {
  const entries = Object.entries<ParameterRange>(ranges).map(([name, { initial }]) => [name, initial]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

/** A deterministic coordinate search over the parameters in `ranges`; the others in `start` stay fixed. */
export function minimizeLoss<Parameters extends Record<string, number>>(
  start: Parameters,
  ranges: Partial<Record<keyof Parameters, ParameterRange>>,
  getLoss: (parameters: Parameters) => number,
  sweepCount: number,
): Parameters {
  const coordinates = Object.entries(ranges).flatMap(([name, range]) =>
    range ? [{ name, range, step: (range.maximum - range.minimum) * INITIAL_STEP_SHARE }] : [],
  );
  let best = { parameters: start, loss: getLoss(start) };

  const tryStep = ({ name, range }: (typeof coordinates)[number], step: number): boolean => {
    const current = best.parameters[name] ?? range.initial;
    const bounded = clamp(current + step, range.minimum, range.maximum);
    const value = Number(bounded.toPrecision(SIGNIFICANT_DIGITS));
    if (value === current) return false;
    const parameters = { ...best.parameters, [name]: value };
    const loss = getLoss(parameters);
    if (!(loss < best.loss)) return false;
    best = { parameters, loss };
    return true;
  };

  for (let sweep = 0; sweep < sweepCount; sweep++) {
    for (const coordinate of coordinates) {
      if (tryStep(coordinate, coordinate.step)) coordinate.step *= STEP_GROWTH;
      else if (tryStep(coordinate, -coordinate.step)) coordinate.step *= -1;
      else coordinate.step *= STEP_DECAY;
    }
  }
  return best.parameters;
}
