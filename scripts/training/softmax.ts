import {computeSoftmax} from '../../src/text/engine/contextModel';
import {
  WEIGHT_SCALE,
  type TrainedModel,
} from '../../src/text/engine/weightTable';
import {shuffleItems} from './shuffle';

export interface FitOptions {
  epochCount: number;
  learningRate: number;
  /** A larger penalty gives fewer weights. */
  l1Penalty: number;
  l2Penalty: number;
}

export interface Feature {
  id: number;
  amount: number;
  /** Scales `amount` in training; a weaker feature is regularised more. */
  strength: number;
}

export interface Example {
  features: Feature[];
  /** The labels that the engine could choose here, its default first. */
  allowedLabels: string[];
  expectedLabels: string[];
  weight: number;
}

/** One feature's weights, with the FTRL-Proximal state behind them. */
interface Parameter {
  feature: Feature;
  weights: number[];
  gradientSums: number[];
  squaredGradientSums: number[];
}

function updateWeight(
  parameter: Parameter,
  index: number,
  gradient: number,
  epoch: number,
  {learningRate, l1Penalty, l2Penalty}: FitOptions,
): void {
  const {weights, gradientSums, squaredGradientSums} = parameter;
  const oldNorm = Math.sqrt(squaredGradientSums[index]);
  squaredGradientSums[index] += gradient * gradient;
  const newNorm = Math.sqrt(squaredGradientSums[index]);
  gradientSums[index] +=
    gradient - ((newNorm - oldNorm) / learningRate) * weights[index];
  const excess = Math.max(0, Math.abs(gradientSums[index]) - l1Penalty * epoch);
  weights[index] =
    (-Math.sign(gradientSums[index]) * excess) /
    ((1 + newNorm) / learningRate + l2Penalty * epoch);
}

function quantizeWeights(
  parameters: Iterable<Parameter>,
): TrainedModel['weights'] {
  const weightsById = new Map<number, number[]>();
  for (const {feature, weights} of parameters) {
    const integers = weights
      .slice(1)
      .map(weight =>
        Math.round((weight - weights[0]) * feature.strength * WEIGHT_SCALE),
      );
    if (integers.some(weight => weight !== 0)) {
      weightsById.set(feature.id, integers);
    }
  }
  return weightsById;
}

/** Fits a sparse softmax classifier with FTRL-Proximal. Deterministic. */
export function fitSoftmax(
  examples: readonly Example[],
  options: FitOptions,
): TrainedModel {
  const labels = [
    ...new Set([
      ...examples.map(example => example.allowedLabels[0]),
      ...examples.flatMap(example => example.expectedLabels),
    ]),
  ];
  const parameters = new Map<number, Parameter>();
  function getParameter(feature: Feature): Parameter {
    const parameter = parameters.get(feature.id) ?? {
      feature,
      weights: labels.map(() => 0),
      gradientSums: labels.map(() => 0),
      squaredGradientSums: labels.map(() => 0),
    };
    parameters.set(feature.id, parameter);
    return parameter;
  }
  const createMask = (included: string[]): number[] =>
    labels.map(label => (included.includes(label) ? 0 : -Infinity));
  const rows = examples.map(example => ({
    activeParameters: example.features.map(getParameter),
    inputs: example.features.map(({amount, strength}) => amount * strength),
    allowedMask: createMask(example.allowedLabels),
    expectedMask: createMask(example.expectedLabels),
    weight: example.weight,
  }));

  for (let epoch = 1; epoch <= options.epochCount; epoch++) {
    for (const row of shuffleItems(rows, epoch)) {
      const scores = row.allowedMask.map((mask, index) =>
        row.activeParameters.reduce(
          (sum, {weights}, featureIndex) =>
            sum + row.inputs[featureIndex] * weights[index],
          mask,
        ),
      );
      const actual = computeSoftmax(scores, 1);
      const expected = computeSoftmax(
        scores.map((score, index) => score + row.expectedMask[index]),
        1,
      );
      labels.forEach((_, index) => {
        const error = row.weight * (actual[index] - expected[index]);
        row.activeParameters.forEach((parameter, featureIndex) =>
          updateWeight(
            parameter,
            index,
            error * row.inputs[featureIndex],
            epoch,
            options,
          ),
        );
      });
    }
  }
  return {labels, weights: quantizeWeights(parameters.values())};
}
