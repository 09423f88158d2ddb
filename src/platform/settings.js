import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'settings';

const DEFAULT_SETTINGS = {
  activeAccountId: null,
  aiProvider: 'device',
  geminiKeyRef: null,
  claudeKeyRef: null,
  crashReporting: true,
};

export async function loadSettings(onChange) {
  let settings = { ...DEFAULT_SETTINGS, ...JSON.parse(await AsyncStorage.getItem(KEY)) };
  return {
    get: () => settings,
    async update(changes) {
      settings = { ...settings, ...changes };
      onChange(settings);
      await AsyncStorage.setItem(KEY, JSON.stringify(settings));
    },
  };
}
