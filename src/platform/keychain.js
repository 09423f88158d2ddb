import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for background uploads, and never copied to a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export default {
  get: (ref) => SecureStore.getItemAsync(ref, OPTIONS),
  set: (ref, secret) => SecureStore.setItemAsync(ref, secret, OPTIONS),
  remove: (ref) => SecureStore.deleteItemAsync(ref, OPTIONS),
};
