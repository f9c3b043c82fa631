import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { tokenVault } from '@/services/device/token-vault';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  await tokenVault.write(null);
});
