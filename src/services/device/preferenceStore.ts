import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../types/storage';

export const preferenceStore: KeyValueStore = AsyncStorage;
