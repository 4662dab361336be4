import { CITY_TIME_ZONE } from '@/utils/formatTime';

const LOCALES: Record<string, string> = { en: 'en-GB', es: 'es-ES' };

/** "15 January 2027" or "15 de enero de 2027", in the city's time zone. */
export function formatLongDate(language: string, instant: string): string {
  return new Date(instant).toLocaleDateString(LOCALES[language], {
    timeZone: CITY_TIME_ZONE,
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
