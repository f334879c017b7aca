import Config from 'react-native-config';

type SettingName =
  'API_URL' | 'LINK_HOST' | 'BUGSNAG_API_KEY' | 'GOOGLE_WEB_CLIENT_ID' | 'GOOGLE_IOS_CLIENT_ID';

/** Reads a build setting from `.env`. An empty value counts as unset. */
export function getSetting(name: SettingName): string | undefined {
  return Config[name] || undefined;
}

export function getRequiredSetting(name: SettingName): string {
  const value = getSetting(name);
  if (!value) throw new Error(`${name} is not set: add it to .env and rebuild the app`);
  return value;
}
