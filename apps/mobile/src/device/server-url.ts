// Expo writes the setting into the bundle at build time.
const setting: unknown = process.env.EXPO_PUBLIC_SERVER_URL;

if (typeof setting !== 'string' || setting === '') {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of a Caesura server.');
}

export const serverUrl = setting.replace(/\/+$/, '');
