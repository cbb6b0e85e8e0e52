import './doubles/install';
import {speech} from '../../src/native/speech';
import {PLATFORMS, setPlatform} from './doubles/platform';
import {speechEngine} from './doubles/speech';

const MANDARIN_VOICE = {id: 'mandarin', language: 'zh-CN'};

describe.each(PLATFORMS)('on %s', platform => {
  setPlatform(platform);

  test.each([
    ['zh-CN', {mandarin: true, cantonese: false}],
    ['zh-TW', {mandarin: true, cantonese: false}],
    ['zh-HK', {mandarin: false, cantonese: true}],
    ['yue-HK', {mandarin: false, cantonese: true}],
    ['ja-JP', {mandarin: false, cantonese: false}],
  ])('classifies a %s voice as %j', async (language, expected) => {
    speechEngine.voices = [{id: 'voice', language}];

    expect({
      mandarin: await speech.hasVoice('mandarin'),
      cantonese: await speech.hasVoice('cantonese'),
    }).toEqual(expected);
  });

  test('speaks with the voice of the pronunciation', async () => {
    speechEngine.voices = [
      MANDARIN_VOICE,
      {id: 'cantonese', language: 'zh-HK'},
    ];
    await speech.speakText('喜歡', 'cantonese');

    expect(speechEngine.utterances).toEqual([
      {text: '喜歡', voiceId: 'cantonese'},
    ]);
  });

  test('interrupts the previous word', async () => {
    speechEngine.voices = [MANDARIN_VOICE];
    await speech.speakText('喜欢', 'mandarin');
    await speech.speakText('看书', 'mandarin');

    expect(speechEngine.utterances.map(({text}) => text)).toEqual(['看书']);
  });

  test.each([
    {id: 'taiwan', language: 'zh-TW', quality: 500},
    {id: 'low-quality', language: 'zh-CN', quality: 200},
    {id: 'com.apple.eloquence.zh-CN.Eddy', language: 'zh-CN'},
  ])('prefers a standard Mandarin voice to $id', async otherVoice => {
    speechEngine.voices = [otherVoice, MANDARIN_VOICE];
    await speech.speakText('喜欢', 'mandarin');

    expect(speechEngine.voiceId).toBe('mandarin');
  });

  test('rejects instead of speaking with another voice', async () => {
    speechEngine.voices = [MANDARIN_VOICE];

    await expect(speech.speakText('喜歡', 'cantonese')).rejects.toThrow(
      'No offline voice for pronunciation=cantonese',
    );
    expect(speechEngine.utterances).toEqual([]);
  });
});

describe('with an Android engine', () => {
  setPlatform('android');

  test.each(['networkConnectionRequired', 'notInstalled'])(
    'ignores a voice with the flag %s',
    async flag => {
      speechEngine.voices = [{...MANDARIN_VOICE, [flag]: true}];

      expect(await speech.hasVoice('mandarin')).toBe(false);
    },
  );

  test('has no voice when the engine is not installed', async () => {
    speechEngine.isInstalled = false;

    expect(await speech.hasVoice('mandarin')).toBe(false);
  });
});

describe('with the iOS silent switch', () => {
  setPlatform('ios');

  test('speaks aloud', async () => {
    speechEngine.voices = [MANDARIN_VOICE];
    await speech.speakText('喜欢', 'mandarin');

    expect(speechEngine.silentSwitchBehavior).toBe('ignore');
  });
});
