import {getNextLayer} from '../../../src/text/layers';

function listCycle(content, options) {
  const layers = [];
  do {
    layers.push(
      getNextLayer(
        layers.at(-1) ?? 0,
        {zhDef: '存钱的地方。', gloss: 'bank', ...content},
        {showChineseDefinition: true, showEnglish: true, ...options},
      ),
    );
  } while (layers.at(-1) !== 0);
  return layers;
}

test.each([
  ['visits every layer', {}, {}, [1, 2, 3, 0]],
  ['skips Chinese when zhDef is null', {zhDef: null}, {}, [1, 3, 0]],
  [
    'skips Chinese when it is switched off',
    {},
    {showChineseDefinition: false},
    [1, 3, 0],
  ],
  ['skips English when there is none', {gloss: null}, {}, [1, 2, 0]],
  [
    'skips English when it is switched off',
    {},
    {showEnglish: false},
    [1, 2, 0],
  ],
  [
    'toggles when there is only a pronunciation',
    {zhDef: null, gloss: null},
    {},
    [1, 0],
  ],
])('the cycle %s', (_description, content, options, expected) => {
  expect(listCycle(content, options)).toEqual(expected);
});
