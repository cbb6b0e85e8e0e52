import Tts from '@iternio/react-native-tts';
import type {Voice} from '@iternio/react-native-tts';
import type {SpeechService} from '../services/types';
import type {Pronunciation} from '../text/types';

/** In order of preference. Some Android engines report three-letter codes. */
const LANGUAGE_TAGS: Record<Pronunciation, string[]> = {
  mandarin: ['zh-CN', 'cmn-CN', 'zho-CHN', 'zh', 'zh-TW', 'cmn-TW', 'zho-TWN'],
  cantonese: ['yue-HK', 'yue-HKG', 'yue', 'zh-HK', 'zho-HKG'],
};

/** iOS lists installed voices only and sets neither flag. */
function isAvailableOffline(voice: Voice): boolean {
  return !voice.networkConnectionRequired && !voice.notInstalled;
}

/** iOS reports its formant-synthesis Eloquence voices at the default quality. */
function getVoiceScore(voice: Voice): number {
  return voice.id.startsWith('com.apple.eloquence.') ? 0 : voice.quality;
}

async function listVoices(): Promise<Voice[]> {
  try {
    await Tts.getInitStatus();
  } catch {
    // The phone has no speech engine.
    return [];
  }
  return Tts.voices();
}

async function findVoice(
  pronunciation: Pronunciation,
): Promise<Voice | undefined> {
  const tags = LANGUAGE_TAGS[pronunciation];
  return (await listVoices())
    .filter(voice => tags.includes(voice.language) && isAvailableOffline(voice))
    .sort(
      (first, second) =>
        tags.indexOf(first.language) - tags.indexOf(second.language) ||
        getVoiceScore(second) - getVoiceScore(first),
    )[0];
}

export const speech: SpeechService = {
  hasVoice: async pronunciation =>
    (await findVoice(pronunciation)) !== undefined,

  async speakText(text, pronunciation) {
    const voice = await findVoice(pronunciation);
    if (!voice) {
      throw new Error(`No offline voice for pronunciation=${pronunciation}`);
    }
    // `speak` appends to the engine's queue.
    await Tts.stop();
    await Tts.setDefaultVoice(voice.id);
    await Tts.setIgnoreSilentSwitch('ignore');
    await Tts.speak(text);
  },
};
