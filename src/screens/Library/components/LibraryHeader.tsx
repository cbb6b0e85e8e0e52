import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {AppTextInput} from '../../../design-system/components/AppTextInput';
import {Icon} from '../../../design-system/components/Icon';
import {IconButton} from '../../../design-system/components/IconButton';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import {MAX_BAR_FONT_SCALE} from '../../../design-system/tokens';
import {useIsShortScreen} from '../../../design-system/useIsShortScreen';
import {useLibrary} from '../../../stores/runtimeContext';
import {useLibraryStyles} from '../styles/libraryStyles';

function SearchField(): ReactElement {
  const styles = useLibraryStyles();
  const query = useLibrary(state => state.query);
  const setQuery = useLibrary(state => state.setQuery);
  return (
    <View style={styles.searchField}>
      <Icon name="magnify" size={22} color="mutedText" />
      <AppTextInput
        role="searchbox"
        aria-label="Search passages"
        placeholder="Search passages"
        enterKeyHint="search"
        autoCapitalize="none"
        maxFontSizeMultiplier={1.5}
        value={query}
        onChangeText={setQuery}
        style={styles.searchInput}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="mutedText"
          label="Clear search"
          onPress={() => setQuery('')}
        />
      )}
    </View>
  );
}

interface LibraryHeaderProps {
  isLibraryEmpty: boolean;
  onOpenSettings(): void;
}

export function LibraryHeader({
  isLibraryEmpty,
  onOpenSettings,
}: LibraryHeaderProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = useLibraryStyles();
  const isShortScreen = useIsShortScreen();
  const searchField = !isLibraryEmpty && <SearchField />;
  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isLibraryEmpty ? 'Headnote' : 'Library'}
        </AppText>
        {isShortScreen && <View style={sharedStyles.fill}>{searchField}</View>}
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={onOpenSettings}
        />
      </View>
      {!isShortScreen && searchField}
    </>
  );
}
