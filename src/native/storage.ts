import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@shared/device/Device';

export const storage: KeyValueStorage = createAsyncStorage('fivestack');
