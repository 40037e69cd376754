import Constants from 'expo-constants';

/** Returns the address that app.config.ts validated. An inlined `process.env` value could be a cached one. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');
  return apiUrl;
}
