import AsyncStorage from '@react-native-async-storage/async-storage';
import { expoModules, keychain, registeredTasks, runTask } from './expoModules';
import { disk } from './mediaModules';
import { connectionState, network } from './networkModule';
import { databases } from './sqliteModule';

// What a test can do to the phone, and see of it. All of it outlasts jest.resetModules(), as it would a relaunch.

// Looked up each time, because a relaunch makes a new emitter.
const emit = (name, event) => require('react-native').DeviceEventEmitter.emit(name, event);

export const phone = {
  keychain,
  databases,
  disk,
  registeredTasks,
  requests: network.requests,
  nativeModules: expoModules,

  setOnline(connected) {
    network.connected = connected;
    emit('netInfo.networkStatusDidChange', connectionState());
  },

  /** 'active' or 'background'. */
  setAppState(state) {
    const { AppState } = require('react-native');
    AppState.currentState = state;
    emit('appState.change', state);
  },

  pressBack: () => emit('hardwareBackPress'),

  /** Runs every registered background task, and resolves to their results. */
  wakeInBackground: () => Promise.all([...registeredTasks.keys()].map(runTask)),

  /** The app's process ends: nothing that it subscribed to hears from the system again. */
  killApp() {
    require('react-native').DeviceEventEmitter.removeAllListeners();
    expoModules.ExpoTaskManager.removeAllListeners(expoModules.ExpoTaskManager.EVENT_NAME);
    jest.resetModules();
  },

  /** As after a fresh install. */
  async wipe() {
    [keychain, databases, disk, registeredTasks].forEach((store) => store.clear());
    network.requests.length = 0;
    network.connected = true;
    await AsyncStorage.clear();
  },
};
