import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * A named database: the library's default export is a legacy store capped at 6 MB on Android.
 * @type {import('../context/services').KeyValueStorage}
 */
export const storage = createAsyncStorage('lodeline');
