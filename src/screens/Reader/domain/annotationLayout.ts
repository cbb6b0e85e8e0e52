import {
  type AnchoredDefinition,
  placeDefinitions,
  type PlacedDefinition,
} from './definitionPlacement';
import type {Line, LineItem} from './lineBreaks';
import type {LineMetrics} from './lineMetrics';
import {
  type AnchoredSyllable,
  type PlacedSyllable,
  placeSyllables,
} from './syllablePlacement';
import {getVisibleSurface} from './tokenBoxes';
import type {Annotation} from './wordState';

export interface AnnotationLayout {
  syllables: PlacedSyllable[];
  definitions: PlacedDefinition[];
  /** The height of the text and its pronunciation rows. */
  baseHeight: number;
  /** The height of the whole line. */
  height: number;
}

function anchorSyllables(
  item: LineItem,
  {reading}: Annotation,
): AnchoredSyllable[] {
  const syllables: AnchoredSyllable[] = [];
  let x = item.x;
  for (const {syllableIndex, width} of item.cells) {
    const syllable =
      syllableIndex === null ? undefined : reading.syllables[syllableIndex];
    if (syllable) {
      syllables.push({
        ...syllable,
        tokenIndex: item.tokenIndex,
        anchorX: x + width / 2,
      });
    }
    x += width;
  }
  return syllables;
}

/** `annotations` has one element for each item of `line`. */
export function computeAnnotationLayout(
  line: Line,
  annotations: (Annotation | null)[],
  metrics: LineMetrics,
): AnnotationLayout {
  const anchoredSyllables: AnchoredSyllable[] = [];
  const anchoredDefinitions: AnchoredDefinition[] = [];
  line.items.forEach((item, itemIndex) => {
    const annotation = annotations[itemIndex];
    if (annotation) {
      anchoredSyllables.push(...anchorSyllables(item, annotation));
    }
    if (annotation?.definition && !item.isContinuation) {
      anchoredDefinitions.push({
        tokenIndex: item.tokenIndex,
        surface: getVisibleSurface(item.token),
        text: annotation.definition,
        anchorX: item.x + item.width / 2,
        tapSequence: annotation.tapSequence,
      });
    }
  });

  const syllables = placeSyllables(anchoredSyllables, metrics);
  const definitions = placeDefinitions(anchoredDefinitions, metrics);
  // One row is always reserved, so that the first tap moves nothing.
  const rubyRowCount = Math.max(
    1,
    ...syllables.map(({rowIndex}) => rowIndex + 1),
  );
  const baseHeight = metrics.textHeight + rubyRowCount * metrics.rubyHeight;
  const definitionsHeight = Math.max(
    0,
    ...definitions.map(({elevation, height}) => elevation + height),
  );
  return {
    syllables,
    definitions,
    baseHeight,
    height: baseHeight + definitionsHeight + metrics.lineGap + line.marginTop,
  };
}

/** Returns the distance from the top of the line to the annotation of the word with `tapSequence`. */
export function getAnnotationTop(
  {definitions, baseHeight, height}: AnnotationLayout,
  tapSequence: number,
): number {
  const definition = definitions.find(
    candidate => candidate.tapSequence === tapSequence,
  );
  return (
    height -
    baseHeight -
    (definition ? definition.elevation + definition.height : 0)
  );
}
