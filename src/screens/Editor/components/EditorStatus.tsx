import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {FieldError} from '../../../design-system/components/FieldError';
import {MAX_BAR_FONT_SCALE} from '../../../design-system/tokens';
import {
  countCodePoints,
  formatCount,
  MAX_TEXT_LENGTH,
} from '../../../text/passageText';
import {editorStyles} from '../styles/editorStyles';

interface EditorStatusProps {
  text: string;
  errorMessage: string | null;
}

export function EditorStatus({
  text,
  errorMessage,
}: EditorStatusProps): ReactElement {
  const characterCount = countCodePoints(text);
  const isTooLong = characterCount > MAX_TEXT_LENGTH;
  const limit = formatCount(MAX_TEXT_LENGTH);
  return (
    <View style={editorStyles.status}>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      {errorMessage === null && isTooLong && (
        <AppText
          role="alert"
          variant="detail"
          color="accentText"
          style={editorStyles.notice}
        >
          Only the first {limit} characters will be saved
        </AppText>
      )}
      <AppText
        variant="caption"
        color={isTooLong ? 'errorText' : 'mutedText'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={editorStyles.counter}
      >
        {formatCount(characterCount)} / {limit}
      </AppText>
    </View>
  );
}
