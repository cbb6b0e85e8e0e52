/** TextToSpeechModule.java and TextToSpeech.m. */
import type {Voice} from '@iternio/react-native-tts';
import {createNativeError, eventEmitterMethods, isAndroid} from './platform';

interface SpeechEngine {
  isInstalled: boolean;
  isInitialized: boolean;
  voices: Partial<Voice>[];
  voiceId: string | null;
  silentSwitchBehavior: string;
  utterances: {text: string; voiceId: string | null}[];
}

function createSpeechEngine(): SpeechEngine {
  return {
    isInstalled: true,
    isInitialized: false,
    voices: [],
    voiceId: null,
    silentSwitchBehavior: 'inherit',
    utterances: [],
  };
}

export const speechEngine = createSpeechEngine();

beforeEach(() => {
  Object.assign(speechEngine, createSpeechEngine());
});

export const speechModule = {
  ...eventEmitterMethods,

  async getInitStatus() {
    if (!speechEngine.isInstalled) {
      throw createNativeError('no_engine');
    }
    speechEngine.isInitialized = true;
  },

  async voices() {
    if (isAndroid() && !speechEngine.isInitialized) {
      throw createNativeError('not_ready');
    }
    return speechEngine.voices.map(voice => ({quality: 300, ...voice}));
  },

  async setDefaultVoice(voiceId: string) {
    speechEngine.voiceId = voiceId;
  },

  async setIgnoreSilentSwitch(behavior: string) {
    speechEngine.silentSwitchBehavior = behavior;
  },

  async speak(text: string) {
    speechEngine.utterances.push({text, voiceId: speechEngine.voiceId});
  },

  async stop() {
    speechEngine.utterances = [];
  },
};
