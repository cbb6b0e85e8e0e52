import {useState} from 'react';

interface LineSelection {
  selectedIndexes: ReadonlySet<number>;
  isAllSelected: boolean;
  toggleLine(lineIndex: number): void;
  toggleAll(): void;
}

export function useLineSelection(lineCount: number): LineSelection {
  const [selectedIndexes, setSelectedIndexes] = useState(new Set<number>());
  const isAllSelected = selectedIndexes.size === lineCount;
  return {
    selectedIndexes,
    isAllSelected,
    toggleLine: lineIndex =>
      setSelectedIndexes(currentIndexes => {
        const nextIndexes = new Set(currentIndexes);
        if (!nextIndexes.delete(lineIndex)) {
          nextIndexes.add(lineIndex);
        }
        return nextIndexes;
      }),
    toggleAll: () =>
      setSelectedIndexes(new Set(isAllSelected ? [] : Array(lineCount).keys())),
  };
}
