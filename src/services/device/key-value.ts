import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueService } from '../services';

export const keyValue: KeyValueService = {
  readAll: async () => new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  write: (key, value) => AsyncStorage.setItem(key, value),
};
