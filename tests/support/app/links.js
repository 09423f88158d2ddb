import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  listeners.clear();
  Linking.addEventListener.mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Delivers a link to the running app. */
export const openLink = (url) => act(async () => listeners.forEach((listener) => listener({ url })));
