import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RubyWord} from '../../../components/RubyWord';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import {useSettings} from '../../../stores/runtimeContext';
import {formatReading} from '../../../text/readingFormat';
import type {Reading} from '../../../text/types';
import {settingsStyles} from '../styles/settingsStyles';

/** Has all five Mandarin tones and a word that Taiwan reads differently. */
const SAMPLE_WORDS: (Reading & {surface: string})[] = [
  {surface: '我', pinyin: 'wo3', taiwanPinyin: null, jyutping: 'ngo5'},
  {
    surface: '喜欢',
    pinyin: 'xi3 huan5',
    taiwanPinyin: null,
    jyutping: 'hei2 fun1',
  },
  {surface: '画', pinyin: 'hua4', taiwanPinyin: null, jyutping: 'waak6'},
  {
    surface: '蜗牛',
    pinyin: 'wo1 niu2',
    taiwanPinyin: 'gua1 niu2',
    jyutping: 'wo1 ngau4',
  },
];
const SAMPLE_FONT_SIZE = 24;

export function LiveSample(): ReactElement {
  const sharedStyles = useSharedStyles();
  const {settings} = useSettings();
  const options = {...settings, pronunciation: settings.defaultPronunciation};
  return (
    <View style={[sharedStyles.card, settingsStyles.sample]}>
      {SAMPLE_WORDS.map(word => (
        <RubyWord
          key={word.surface}
          surface={word.surface}
          reading={formatReading(word, options)}
          fontSize={SAMPLE_FONT_SIZE}
        />
      ))}
    </View>
  );
}
