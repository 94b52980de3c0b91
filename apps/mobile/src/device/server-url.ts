/** Expo writes the setting into the bundle at build time. */
export function serverUrl(): string {
  const url: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof url !== 'string' || url === '') {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of a Caesura server.');
  }
  return url.replace(/\/+$/, '');
}
