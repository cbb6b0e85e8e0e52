import {Converter} from 'opencc-js';
import type {CharacterRow} from '../../src/text/engine/engineTables';
import type {CharacterForm} from '../../src/text/engine/types';
import type {BuiltEntry} from '../dictionary/types';
import {addCount} from './counting';
import {listEncodingVariants} from './encodingVariants';

/** 著 is simplified to 着 in enough words to share its key; 甚 to 什 is not. */
const MIN_CONVERSION_SHARE = 0.2;
/** 万 is still a sign of simplified text, though one traditional name has it. */
const MAX_OTHER_SCRIPT_SHARE = 0.03;
/** 於 is a sign of traditional text, though a few names keep it; 著 is not. */
const MAX_UNCONVERTED_SHARE = 0.15;

interface CharacterUsage {
  simplifiedCounts: Map<string, number>;
  traditionalCounts: Map<string, number>;
  /** For each traditional character, how often each other one replaces it. */
  conversionCounts: Map<string, Map<string, number>>;
}

function countCharacterUsage(entries: readonly BuiltEntry[]): CharacterUsage {
  const usage: CharacterUsage = {
    simplifiedCounts: new Map(),
    traditionalCounts: new Map(),
    conversionCounts: new Map(),
  };
  for (const entry of entries) {
    const simplifiedCharacters = [...entry.simplified];
    [...entry.traditional].forEach((traditional, index) => {
      const simplified = simplifiedCharacters[index];
      addCount(usage.simplifiedCounts, simplified);
      addCount(usage.traditionalCounts, traditional);
      if (simplified !== traditional) {
        const counts = usage.conversionCounts.get(traditional) ?? new Map();
        usage.conversionCounts.set(traditional, counts);
        addCount(counts, simplified);
      }
    });
  }
  return usage;
}

function listUnifiedIdeographs(): string[] {
  return Array.from({length: 0xa000 - 0x3400}, (_, index) =>
    String.fromCodePoint(0x3400 + index),
  );
}

/**
 * Derives the character map from the headwords, and from OpenCC for regional
 * variants. Downloaded entries are left out, so both builds have the same keys.
 */
export function buildCharacterRows(
  entries: readonly BuiltEntry[],
): CharacterRow[] {
  const {simplifiedCounts, traditionalCounts, conversionCounts} =
    countCharacterUsage(
      entries.filter(
        ({origin}) => origin === 'cedict' || origin === 'glossary',
      ),
    );
  const simplifyHongKong = Converter({from: 'hk', to: 'cn'});
  const convertToTaiwan = Converter({from: 'hk', to: 'tw'});
  const convertToHongKong = Converter({from: 'cn', to: 'hk'});
  const countSimplified = (character: string): number =>
    simplifiedCounts.get(character) ?? 0;
  const countTraditional = (character: string): number =>
    traditionalCounts.get(character) ?? 0;

  function findKey(character: string): string {
    if (countSimplified(character) + countTraditional(character) === 0) {
      return simplifyHongKong(character);
    }
    const [conversion] = [...(conversionCounts.get(character) ?? [])].sort(
      (first, second) => second[1] - first[1],
    );
    return conversion?.[1] >= countSimplified(character) * MIN_CONVERSION_SHARE
      ? conversion[0]
      : character;
  }

  /** Replaces a Hong Kong or older form by the one that headwords use. */
  function findSpelling(character: string): string {
    const standardForm = convertToTaiwan(character);
    const isVariant =
      countTraditional(standardForm) > countTraditional(character) &&
      simplifyHongKong(character) !== character;
    return isVariant ? standardForm : character;
  }

  function findScript(spelling: string, key: string): CharacterForm['script'] {
    const simplifiedCount = countSimplified(spelling);
    const traditionalCount = countTraditional(spelling);
    if (key !== spelling) {
      return simplifiedCount <= traditionalCount * MAX_UNCONVERTED_SHARE
        ? 'traditional'
        : null;
    }
    return traditionalCount < simplifiedCount * MAX_OTHER_SCRIPT_SHARE &&
      convertToHongKong(spelling) !== spelling
      ? 'simplified'
      : null;
  }

  const encodingVariants = listEncodingVariants();
  const characters = new Set([
    ...encodingVariants.keys(),
    ...listUnifiedIdeographs(),
    ...traditionalCounts.keys(),
  ]);
  return [...characters].flatMap((character): CharacterRow[] => {
    const standardForm = findSpelling(
      encodingVariants.get(character) ?? character,
    );
    const spelling =
      standardForm.length > character.length ? character : standardForm;
    const simplified = findKey(spelling);
    // Both spellings of a word are indexed, so an unconverted one is found too.
    const key = simplified.length === spelling.length ? simplified : spelling;
    const script = findScript(spelling, simplified);
    return character === key && character === spelling && script === null
      ? []
      : [[character, spelling, key, script]];
  });
}
