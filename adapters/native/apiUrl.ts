import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 4000;

/** Without `EXPO_PUBLIC_API_URL`, the server is expected on Metro's host, which a phone on the LAN reaches. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a build that runs without Metro.');
  return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}
