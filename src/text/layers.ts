/** 0 is hidden, 1 the pronunciation, 2 the Chinese definition and 3 English. */
export type Layer = 0 | 1 | 2 | 3;

export interface LayerOptions {
  showChineseDefinition: boolean;
  showEnglish: boolean;
}

interface LayerContent {
  zhDef: string | null;
  gloss: string | null;
}

const DEFINITION_LAYERS: Layer[] = [2, 3];

/** Returns the definition that `layer` displays, or null if it displays none. */
export function getLayerDefinition(
  layer: Layer,
  content: LayerContent,
  options: LayerOptions,
): string | null {
  if (layer === 2 && options.showChineseDefinition) {
    return content.zhDef;
  }
  if (layer === 3 && options.showEnglish) {
    return content.gloss;
  }
  return null;
}

/** Cycles 0 → 1 → 2 → 3 → 0, skipping each layer that has nothing to display. */
export function getNextLayer(
  layer: Layer,
  content: LayerContent,
  options: LayerOptions,
): Layer {
  if (layer === 0) {
    return 1;
  }
  const nextLayer = DEFINITION_LAYERS.find(
    candidate =>
      candidate > layer &&
      getLayerDefinition(candidate, content, options) !== null,
  );
  return nextLayer ?? 0;
}
