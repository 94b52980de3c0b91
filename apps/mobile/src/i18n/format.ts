import { i18n } from '.';

function format(instant: string, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(i18n.language, options).format(new Date(instant));
}

export function formatDate(instant: string): string {
  return format(instant, { day: 'numeric', month: 'long', year: 'numeric' });
}

export function formatDayAndTime(instant: string): string {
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
