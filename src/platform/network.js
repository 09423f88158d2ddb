import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` with whether the phone has a connection, now and at each change. */
export function watchConnection(listener) {
  // Left alone, NetInfo polls a third-party host. The site's own answers tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
