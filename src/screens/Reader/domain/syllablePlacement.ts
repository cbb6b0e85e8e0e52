import type {FormattedSyllable} from '../../../text/readingFormat';
import {clampValue} from './clampValue';
import type {LineMetrics} from './lineMetrics';
import {estimateTextWidth} from './textWidth';

export interface AnchoredSyllable extends FormattedSyllable {
  tokenIndex: number;
  /** The centre of the syllable's character. */
  anchorX: number;
}

export interface PlacedSyllable extends AnchoredSyllable {
  x: number;
  width: number;
  /** 0 is the row directly above the text. */
  rowIndex: number;
}

/** Syllables that touch, and so move together. Each x refers to the left edge of the first. */
interface Cluster {
  syllables: PlacedSyllable[];
  /** Includes the gap after the last syllable. */
  width: number;
  preferredX: number;
  minX: number;
  maxX: number;
}

const SYLLABLE_GAP_EM = 0.2;
const PAGE_EDGE_GAP = 2;

function getClusterX({preferredX, minX, maxX}: Cluster): number {
  return clampValue(preferredX, minX, maxX);
}

function mergeClusters(left: Cluster, right: Cluster): Cluster {
  const syllables = [...left.syllables, ...right.syllables];
  const preferredXSum =
    left.preferredX * left.syllables.length +
    (right.preferredX - left.width) * right.syllables.length;
  return {
    syllables,
    width: left.width + right.width,
    preferredX: preferredXSum / syllables.length,
    minX: Math.max(left.minX, right.minX - left.width),
    maxX: Math.min(left.maxX, right.maxX - left.width),
  };
}

/** Returns `row` with `cluster` appended, or null if a syllable would move too far. */
function appendCluster(row: Cluster[], cluster: Cluster): Cluster[] | null {
  const previous = row.at(-1);
  if (
    !previous ||
    getClusterX(previous) + previous.width <= getClusterX(cluster)
  ) {
    return [...row, cluster];
  }
  const merged = mergeClusters(previous, cluster);
  return merged.minX <= merged.maxX
    ? appendCluster(row.slice(0, -1), merged)
    : null;
}

function createCluster(
  syllable: PlacedSyllable,
  gap: number,
  metrics: LineMetrics,
): Cluster {
  const maxShift = metrics.cellWidth / 2;
  const maxPageX = metrics.pageWidth - PAGE_EDGE_GAP - syllable.width;
  return {
    syllables: [syllable],
    width: syllable.width + gap,
    preferredX: syllable.x,
    minX: clampValue(syllable.x - maxShift, PAGE_EDGE_GAP, maxPageX),
    maxX: clampValue(syllable.x + maxShift, PAGE_EDGE_GAP, maxPageX),
  };
}

/**
 * Centres each syllable over its character. Syllables that would touch move
 * apart by at most half a cell; one that still does not fit goes up a row.
 */
export function placeSyllables(
  anchoredSyllables: AnchoredSyllable[],
  metrics: LineMetrics,
): PlacedSyllable[] {
  const gap = SYLLABLE_GAP_EM * metrics.rubyFontSize;
  const syllables = anchoredSyllables.map(syllable => {
    const width = estimateTextWidth(syllable.text, metrics.rubyFontSize);
    return {...syllable, x: syllable.anchorX - width / 2, width, rowIndex: 0};
  });

  const rows: Cluster[][] = [];
  for (const syllable of syllables) {
    const cluster = createCluster(syllable, gap, metrics);
    let row = appendCluster(rows[0] ?? [], cluster);
    while (!row) {
      syllable.rowIndex += 1;
      row = appendCluster(rows[syllable.rowIndex] ?? [], cluster);
    }
    rows[syllable.rowIndex] = row;
  }

  for (const cluster of rows.flat()) {
    let x = getClusterX(cluster);
    for (const syllable of cluster.syllables) {
      syllable.x = x;
      x += syllable.width + gap;
    }
  }
  return syllables;
}
