import {SAMPLE_PICTURES} from '../pictures/samplePictures';
import {SAMPLE_TEXTS} from '../sampleTexts';
import type {SeedPassage} from './types';

export const STORY: SeedPassage = {
  title: '周末的图书馆',
  text: SAMPLE_TEXTS.simplified,
};

export const TRADITIONAL_STORY: SeedPassage = {
  title: '颱風過後',
  text: SAMPLE_TEXTS.traditional,
  ageInDays: 20,
};

export const MESSAGE: SeedPassage = {
  title: '媽媽嘅留言',
  text: SAMPLE_TEXTS.cantonese,
  pronunciation: 'cantonese',
  ageInDays: 1,
};

export const MENU: SeedPassage = {
  title: '老街面馆菜单',
  text: SAMPLE_PICTURES.menu.lines.map(line => line.text).join('\n'),
  source: 'camera',
  picture: 'menu',
  ageInDays: 5,
};

export const POEM: SeedPassage = {
  title: '春晓',
  text: SAMPLE_TEXTS.poem,
  source: 'typed',
  ageInDays: 11,
};

export const LIBRARY: SeedPassage[] = [
  {...STORY, position: {readingOffset: 43, progress: 0.38}},
  MESSAGE,
  MENU,
  POEM,
];

export function createLargeLibrary(passageCount: number): SeedPassage[] {
  const samples = [STORY, TRADITIONAL_STORY, MESSAGE, POEM];
  return Array.from({length: passageCount}, (_, index) => {
    const sample = samples[index % samples.length];
    return {
      ...sample,
      title: `${sample.title} ${index + 1}`,
      text: sample.text.repeat(4),
    };
  });
}
