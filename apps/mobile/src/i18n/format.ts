import { deviceLanguage, deviceLocale } from '@/device/locale';
import { i18n } from '.';

function format(instant: string, options: Intl.DateTimeFormatOptions): string {
  // The device's region decides the order of a date, as long as its language is the app's.
  const locale = deviceLanguage() === i18n.language ? deviceLocale() : i18n.language;
  return new Intl.DateTimeFormat(locale, options).format(new Date(instant));
}

export function formatDate(instant: string): string {
  return format(instant, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** A moment to come. The coming midnight is named, as "12:00 AM" is easily misread. */
export function formatWhen(instant: string): string {
  if (Date.parse(instant) === new Date().setHours(24, 0, 0, 0)) return i18n.t('common.midnight');

  return i18n.t('common.dayAndTime', {
    day: format(instant, { weekday: 'long' }),
    time: format(instant, { hour: 'numeric', minute: '2-digit' }),
  });
}

/** As a player shows it: 1:05. */
export function formatSeconds(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${String(Math.floor(whole / 60))}:${String(whole % 60).padStart(2, '0')}`;
}
