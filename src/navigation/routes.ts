import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {StoredImage} from '../storage/imageFiles';
import type {PassageSource} from '../storage/types';

export type AccessProblem = 'cameraDenied' | 'photosDenied' | 'noCamera';

export type RouteParams = {
  Library: undefined;
  /** Without parameters, creates a passage. */
  Editor: {passageId: string; title: string; text: string} | undefined;
  Reader: {passageId: string; isTruncated?: boolean};
  PictureSelect: {image: StoredImage; source: PassageSource};
  Permission: {problem: AccessProblem};
  SourcePicture: {fileName: string};
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
