import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../services/types';

/** The default instance excludes its directory from iOS backups. */
export const keyValueStore: KeyValueStore = AsyncStorage;
