export interface TrainingExample {
  features: string[];
  labelIndex: number;
}

export interface LinearModel {
  labelCount: number;
  weightsByFeature: Map<string, Float64Array>;
}

const EPOCH_COUNT = 8;
const LEARNING_RATE = 0.2;
const WEIGHT_DECAY = 0.001;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function computeSoftmax(weightRows: Float64Array[], labelCount: number): number[] {
  const exponentials: number[] = [];
  for (let labelIndex = 0; labelIndex < labelCount; labelIndex++) {
    let score = 0;
    for (const weights of weightRows) score += weights[labelIndex] ?? 0;
    exponentials.push(Math.exp(score));
  }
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
  const weightsByFeature = new Map<string, Float64Array>();
  const rows = shuffleDeterministically(examples).map(({ features, labelIndex }) => ({
    labelIndex,
    weightRows: features.map(feature => {
      const weights = weightsByFeature.get(feature) ?? new Float64Array(labelCount);
      weightsByFeature.set(feature, weights);
      return weights;
    }),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const stepSize = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { weightRows, labelIndex } of rows) {
      const errors = computeSoftmax(weightRows, labelCount).map(
        (probability, index) => probability - Number(index === labelIndex),
      );
      for (const weights of weightRows) {
        for (let index = 0; index < labelCount; index++) {
          const weight = weights[index] ?? 0;
          weights[index] = weight - stepSize * ((errors[index] ?? 0) + WEIGHT_DECAY * weight);
        }
      }
    }
  }
  return { labelCount, weightsByFeature };
}

export function predictProbabilities(
  { weightsByFeature, labelCount }: LinearModel,
  features: string[],
): number[] {
  return computeSoftmax(
    features.flatMap(feature => weightsByFeature.get(feature) ?? []),
    labelCount,
  );
}
