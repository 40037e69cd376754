import { addEventListener, getInitialURL } from 'expo-linking';
import type { LinkSource } from '../../types/device';

export const linkSource: LinkSource = {
  getInitialUrl: getInitialURL,

  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
