import {combineHashes} from './featureHash';
import {PACKED_NUMBER_LIMIT, packNumber, readNumber} from './packedText';
import type {ContextModel} from './types';

/*
 * A weight table is a packed hash table with linear probing. A slot holds a
 * feature's fingerprint and its weight for each label but the first, whose
 * weights are all 0.
 */

/** Weights are integers, in units of 1 / WEIGHT_SCALE. */
export const WEIGHT_SCALE = 8;

const EMPTY_SLOT = 0;
/** Added to each weight, because a packed number cannot be negative. */
const WEIGHT_OFFSET = 512;
const SLOTS_PER_FEATURE = 2;

/** A model as training produces it: weights by feature id, from the second label. */
export interface TrainedModel {
  labels: readonly string[];
  weights: ReadonlyMap<number, readonly number[]>;
}

function computeFingerprint(featureId: number): number {
  return 1 + (featureId % (PACKED_NUMBER_LIMIT - 1));
}

export function packModel({labels, weights}: TrainedModel): ContextModel {
  const slotCount = weights.size * SLOTS_PER_FEATURE + 1;
  const emptySlot = packNumber(EMPTY_SLOT).repeat(labels.length);
  const slots = new Array<string>(slotCount).fill(emptySlot);
  for (const [featureId, labelWeights] of weights) {
    let slotIndex = featureId % slotCount;
    while (slots[slotIndex] !== emptySlot) {
      slotIndex = (slotIndex + 1) % slotCount;
    }
    slots[slotIndex] = [
      computeFingerprint(featureId),
      ...labelWeights.map(weight => weight + WEIGHT_OFFSET),
    ]
      .map(packNumber)
      .join('');
  }
  return {labels, weightTable: slots.join('')};
}

/** Receives the features of one occurrence of a word. */
export interface FeatureCollector {
  addFeature(template: number, value: number, amount: number): void;
}

/** Sums the weights of the features that it is given, for each label. */
export class LabelScorer implements FeatureCollector {
  readonly scores: number[];
  private readonly weightTable: string;
  private readonly slotCount: number;

  constructor({labels, weightTable}: ContextModel) {
    this.scores = new Array<number>(labels.length).fill(0);
    this.weightTable = weightTable;
    this.slotCount = weightTable.length / labels.length;
  }

  addFeature(template: number, value: number, amount: number): void {
    const featureId = combineHashes(template, value);
    const {scores, weightTable} = this;
    const fingerprint = computeFingerprint(featureId);
    let offset = (featureId % this.slotCount) * scores.length;
    let storedFingerprint = readNumber(weightTable, offset);
    while (storedFingerprint !== fingerprint) {
      if (storedFingerprint === EMPTY_SLOT) {
        return;
      }
      offset = (offset + scores.length) % weightTable.length;
      storedFingerprint = readNumber(weightTable, offset);
    }
    for (let index = 1; index < scores.length; index++) {
      scores[index] +=
        amount * (readNumber(weightTable, offset + index) - WEIGHT_OFFSET);
    }
  }
}
