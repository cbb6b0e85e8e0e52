import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {
  ContextModel,
  ModelKind,
  Variety,
} from '../../src/text/engine/types';
import {packModel, type TrainedModel} from '../../src/text/engine/weightTable';

type WeightsKind = ModelKind | 'tag';

/** The outputs of `npm run train`, each a two-column TSV file in data/model/. */
type ModelFileName =
  `${Variety | 'everyday'}-counts` | `${WeightsKind}-weights` | 'transitions';

function getModelPath(fileName: ModelFileName): string {
  return join(__dirname, '../../data/model', `${fileName}.tsv`);
}

export function readModelFile<Value>(
  fileName: ModelFileName,
  parseValue: (text: string) => Value,
): Map<string, Value> {
  const text = readFileSync(getModelPath(fileName), 'utf8');
  return new Map(
    [...text.matchAll(/^(.+)\t(.+)$/gm)].map(([, key, value]) => [
      key,
      parseValue(value),
    ]),
  );
}

export function writeModelFile<Value>(
  fileName: ModelFileName,
  rows: Iterable<readonly [string, Value]>,
  formatValue: (value: Value) => string,
): void {
  const lines = [...rows].map(
    ([key, value]) => `${key}\t${formatValue(value)}\n`,
  );
  writeFileSync(getModelPath(fileName), lines.join(''));
}

/** `label,label|featureId:weight|featureId:weight…`, with the ids in base 36. */
function formatModel({labels, weights}: TrainedModel): string {
  const features = [...weights].map(([featureId, labelWeights]) =>
    [featureId.toString(36), ...labelWeights].join(':'),
  );
  return [labels.join(','), ...features].join('|');
}

function parseModel(text: string): TrainedModel {
  const [labels, ...features] = text.split('|');
  const weights = features.map(feature => {
    const [featureId, ...labelWeights] = feature.split(':');
    return [parseInt(featureId, 36), labelWeights.map(Number)] as const;
  });
  return {labels: labels.split(','), weights: new Map(weights)};
}

export function readWeights(kind: WeightsKind): Map<string, ContextModel> {
  return readModelFile(`${kind}-weights`, text => packModel(parseModel(text)));
}

export function writeWeights(
  kind: WeightsKind,
  models: Iterable<readonly [string, TrainedModel]>,
): void {
  writeModelFile(`${kind}-weights`, models, formatModel);
}
