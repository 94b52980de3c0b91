import { getCalendars, getLocales } from 'expo-localization';

export function deviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

export function deviceLocale(): string {
  return getLocales()[0].languageTag;
}

export function deviceLanguage(): string | null {
  return getLocales()[0].languageCode;
}

export function deviceCountry(): string | null {
  return getLocales()[0].regionCode;
}
