/** The city's timestamp format: Europe/Madrid local time without an offset, as in `2026-11-09T13:40:02`. */
export function formatMadridTime(time: Date): string {
  return time.toLocaleString('sv-SE', { timeZone: 'Europe/Madrid' }).replace(' ', 'T');
}

/** Parses `HH:MM:SS`, whose hour can exceed 23. */
export function parseSeconds(time: string): number {
  return time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}
