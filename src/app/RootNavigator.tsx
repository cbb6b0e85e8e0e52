import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../design-system/themeContext';
import {THEMES} from '../design-system/themes';
import type {RouteParams} from '../navigation/routes';
import {AboutScreen} from '../screens/About/AboutScreen';
import {EditorScreen} from '../screens/Editor/EditorScreen';
import {LibraryScreen} from '../screens/Library/LibraryScreen';
import {PermissionScreen} from '../screens/Permission/PermissionScreen';
import {PictureSelectScreen} from '../screens/PictureSelect/PictureSelectScreen';
import {ReaderScreen} from '../screens/Reader/ReaderScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {SourcePictureScreen} from '../screens/SourcePicture/SourcePictureScreen';
import {ThemeScope} from './ThemeScope';

const Stack = createNativeStackNavigator<RouteParams>();

/** Pictures are shown on a dark page whatever the page colour. */
function PictureTheme({children}: {children: ReactElement}): ReactElement {
  return (
    <ThemeScope theme={THEMES.night} controlsStatusBar={useIsFocused()}>
      {children}
    </ThemeScope>
  );
}

function renderPictureLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <PictureTheme>{children}</PictureTheme>;
}

export function RootNavigator(): ReactElement {
  const {colors, colorScheme} = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenLayout={renderPictureLayout}>
          <Stack.Screen name="PictureSelect" component={PictureSelectScreen} />
          <Stack.Screen name="SourcePicture" component={SourcePictureScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
