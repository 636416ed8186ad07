export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the phone app is built.');
  return serverUrl.replace(/\/$/, '');
}
