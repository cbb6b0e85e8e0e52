import {type ReactElement, useEffect} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {ScreenLayout} from '../../components/ScreenLayout';
import {AppTextInput} from '../../design-system/components/AppTextInput';
import {Button} from '../../design-system/components/Button';
import {TopBar} from '../../design-system/components/TopBar';
import {useSharedStyles} from '../../design-system/sharedStyles';
import {useIsShortScreen} from '../../design-system/useIsShortScreen';
import type {ScreenProps} from '../../navigation/routes';
import {MAX_TEXT_LENGTH} from '../../text/passageText';
import {DiscardGuard} from './components/DiscardGuard';
import {EditorStatus} from './components/EditorStatus';
import {useEditorForm} from './hooks/useEditorForm';
import {editorStyles} from './styles/editorStyles';

/** Far above what is saved. It only stops a huge paste from freezing the native field. */
const MAX_INPUT_LENGTH = 5 * MAX_TEXT_LENGTH;

export function EditorScreen({
  navigation,
  route,
}: ScreenProps<'Editor'>): ReactElement {
  const sharedStyles = useSharedStyles();
  // With the keyboard open in landscape there is no room for the title above the text.
  const isSideBySide = useIsShortScreen();
  const {
    fields,
    errorMessage,
    hasUnsavedChanges,
    savedPassage,
    changeFields,
    savePassage,
    deleteDraft,
  } = useEditorForm(route.params);
  const isNewPassage = !route.params;

  useEffect(() => {
    if (savedPassage && isNewPassage) {
      navigation.replace('Reader', savedPassage);
    } else if (savedPassage) {
      navigation.popTo('Reader', savedPassage);
    }
  }, [isNewPassage, navigation, savedPassage]);

  const header = (
    <TopBar
      title={isNewPassage ? 'New passage' : 'Edit passage'}
      onBack={navigation.goBack}
      actions={
        <Button
          isCompact
          label="Save"
          onPress={savePassage}
          style={editorStyles.saveButton}
        />
      }
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={sharedStyles.page}>
      <ScreenLayout header={header}>
        <View
          style={[
            sharedStyles.card,
            editorStyles.card,
            isSideBySide && editorStyles.sideBySideCard,
          ]}
        >
          <AppTextInput
            aria-label="Title (optional)"
            placeholder="Title (optional)"
            maxLength={MAX_INPUT_LENGTH}
            value={fields.title}
            onChangeText={title => changeFields({title})}
            style={[
              editorStyles.titleInput,
              isSideBySide && editorStyles.sideTitleInput,
            ]}
          />
          <View
            style={[
              sharedStyles.divider,
              isSideBySide && editorStyles.verticalDivider,
            ]}
          />
          <AppTextInput
            aria-label="Chinese text"
            placeholder="Type or paste Chinese text"
            multiline
            autoFocus={isNewPassage}
            maxLength={MAX_INPUT_LENGTH}
            value={fields.text}
            onChangeText={text => changeFields({text})}
            style={editorStyles.textInput}
          />
        </View>
        <EditorStatus text={fields.text} errorMessage={errorMessage} />
      </ScreenLayout>
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        onDiscard={deleteDraft}
      />
    </KeyboardAvoidingView>
  );
}
