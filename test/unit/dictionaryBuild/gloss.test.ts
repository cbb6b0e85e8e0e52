import {createGloss} from '../../../scripts/dictionary/english/gloss';

test.each([
  ['keeps at most three senses', 'red/blue/green/black', 'red; blue; green'],
  [
    'prefers a synonym to the third sense',
    'big; large/old/father',
    'big; large; old',
  ],
  [
    'skips a sense that does not fit',
    'to go/to travel a very long way over land and sea/to leave',
    'to go; to leave',
  ],
  ['skips a repeated phrase', 'to go/to go (to a place)', 'to go'],
  ['skips a surname', 'surname Gao/high', 'high'],
  ['skips an archaic sense', '(archaic) shield/to concern', 'to concern'],
  ['skips slang after the first sense', 'to do/(slang) to kill', 'to do'],
  ['keeps a surname that is the only sense', 'surname Liu', 'surname Liu'],
  ['drops measure words', 'cat (CL:隻|只[zhi1])/CL:個|个[ge4]', 'cat'],
  [
    'drops pronunciation notes',
    'and (Taiwan pr. [han4])/also pr. [he4]',
    'and',
  ],
  [
    'drops editorial labels',
    '(bound form) ancient/sofa (loanword)',
    'ancient; sofa',
  ],
  [
    'drops the Chinese after a name',
    'a town in Hubei 湖北[Hu2 bei3]',
    'a town in Hubei',
  ],
  [
    'keeps Chinese that the phrase needs',
    'opposite of 買|买[mai3]',
    'opposite of {買|买}',
  ],
  [
    'prefers the figurative sense',
    'lit. to draw legs on a snake (idiom)/fig. to overdo it',
    'to overdo it',
  ],
  [
    'drops brackets from a long phrase',
    'to host (a meeting, a party or a show on television)',
    'to host',
  ],
  [
    'unwraps a long grammar note',
    '(used at the end of a sentence to make a suggestion)',
    'used at the end of a sentence to make a suggestion',
  ],
  [
    'drops the long description of a term',
    'pipa, a lute with four strings and a body in the shape of a pear',
    'pipa',
  ],
])('%s', (_, senses, expected) => {
  expect(createGloss(senses.split('/'), false)).toBe(expected);
});

test('cuts an overlong phrase after a word', () => {
  expect(createGloss(['word '.repeat(30)], false)).toBe(
    `${'word '.repeat(17)}word…`,
  );
});

test('gives null without senses', () => {
  expect(createGloss([], false)).toBeNull();
});
