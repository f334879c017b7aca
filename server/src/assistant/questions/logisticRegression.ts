export interface TrainingExample {
  features: string[];
  labelIndex: number;
}

export interface LinearModel {
  labelCount: number;
  weightsByFeature: Map<string, number[]>;
}

const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.2;
/** Smaller errors are skipped, which makes training several times faster and limits overfitting. */
const MIN_ERROR = 0.02;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function computeSoftmax(weightRows: number[][], labelCount: number): number[] {
  const scores = new Array<number>(labelCount).fill(0);
  for (const weights of weightRows) {
    for (let index = 0; index < labelCount; index++)
      scores[index] = (scores[index] ?? 0) + (weights[index] ?? 0);
  }
  const exponentials = scores.map(score => Math.exp(score));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map(value => value / total);
}

/** Interleaves the labels without a random generator, so every process trains the same model. */
function shuffleDeterministically<T>(items: T[]): T[] {
  return items
    .map((item, index) => ({ item, sortKey: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Fits a multinomial logistic regression on sparse binary features by stochastic gradient descent. */
export function trainLinearModel(examples: TrainingExample[], labelCount: number): LinearModel {
  const weightsByFeature = new Map<string, number[]>();
  const rows = shuffleDeterministically(examples).map(({ features, labelIndex }) => ({
    labelIndex,
    weightRows: features.map(feature => {
      const weights = weightsByFeature.get(feature) ?? new Array<number>(labelCount).fill(0);
      weightsByFeature.set(feature, weights);
      return weights;
    }),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const stepSize = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { weightRows, labelIndex } of rows) {
      computeSoftmax(weightRows, labelCount).forEach((probability, index) => {
        const error = probability - Number(index === labelIndex);
        if (Math.abs(error) < MIN_ERROR) return;
        for (const weights of weightRows) weights[index] = (weights[index] ?? 0) - stepSize * error;
      });
    }
  }
  return { labelCount, weightsByFeature };
}

export function predictProbabilities(
  { weightsByFeature, labelCount }: LinearModel,
  features: string[],
): number[] {
  return computeSoftmax(
    features.map(feature => weightsByFeature.get(feature)).filter(weights => weights !== undefined),
    labelCount,
  );
}
