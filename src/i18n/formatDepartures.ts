import type { TFunction } from 'i18next';

import type { Countdown, Departure } from '@/domain/departures';
import type { DepartureSummary } from '@/domain/departureSummary';
import type { Verdict } from '@/domain/verdict';
import { formatClockTime } from '@/utils/formatTime';

import { formatSpokenMinutes } from './formatWalk';

/** The line and direction that a card is about. */
export interface DepartureSubject {
  mode: 'tram' | 'bus';
  lineCode: string;
  destination: string;
}

/** "08:42", or "~08:42" for a projected time. */
export function formatDepartureTime({ etaMs, isProjected }: Departure): string {
  return `${isProjected ? '~' : ''}${formatClockTime(etaMs)}`;
}

export function formatVerdict(
  t: TFunction,
  verdict: Verdict,
  formatTime: (departure: Departure) => string = formatDepartureTime,
): string {
  return verdict.kind === 'later'
    ? t('departures.verdict.later', { time: formatTime(verdict.departure) })
    : t(`departures.verdict.${verdict.kind}`);
}

export function formatVerdictHint(t: TFunction, verdict: Verdict, isSpoken = false): string | undefined {
  if (verdict.kind === 'unlisted') return t('departures.unlistedHint');
  if (!('leaveInMinutes' in verdict)) return undefined;
  if (verdict.leaveInMinutes === 0) return t('departures.leaveNow');
  return isSpoken
    ? t('departures.spoken.leaveIn', { minutes: formatSpokenMinutes(t, verdict.leaveInMinutes) })
    : t('departures.leaveIn', { count: verdict.leaveInMinutes });
}

/** An empty list means "no service" only while it is fresh. */
export function formatEmptySummary(t: TFunction, mode: DepartureSubject['mode'], isStale: boolean): string {
  return isStale ? t('departures.noRecentTimes') : t(`departures.noneExpected.${mode}`);
}

/** "Times as of 08:27" for stale figures. */
export function formatAsOf(t: TFunction, { asOfTime }: DepartureSummary): string | null {
  return asOfTime && t('common.timesAsOf', { time: asOfTime });
}

/** "now", "in 4 minutes" or "in about 16 minutes" */
export function formatSpokenCountdown(t: TFunction, { minutes, isProjected }: Countdown): string {
  if (minutes === 0) return t(isProjected ? 'departures.spoken.aboutNow' : 'departures.spoken.now');
  const key = isProjected ? 'departures.spoken.inAboutMinutes' : 'departures.spoken.inMinutes';
  return t(key, { minutes: formatSpokenMinutes(t, minutes) });
}

export function formatSpokenVehicle(t: TFunction, { mode, lineCode, destination }: DepartureSubject): string {
  return t(`departures.spoken.vehicle.${mode}`, { line: lineCode, destination });
}

/** "Tram to Mago de Oz in 4 minutes, you make it walking. Leave now. Arrives at 08:34, then 08:39" */
export function formatSpokenSummary(
  t: TFunction,
  subject: DepartureSubject,
  summary: DepartureSummary,
): string {
  const { countdowns, verdict, isStale } = summary;
  const [next, ...later] = countdowns;
  if (!next) return `${formatSpokenVehicle(t, subject)}. ${formatEmptySummary(t, subject.mode, isStale)}`;

  const formatTime = ({ etaMs }: Departure): string => formatClockTime(etaMs);
  const vehicle = formatSpokenVehicle(t, { ...subject, destination: next.destination });
  const sentences = [
    [
      `${vehicle} ${formatSpokenCountdown(t, next)}`,
      verdict && formatVerdict(t, verdict, formatTime).toLowerCase(),
    ],
    [verdict && formatVerdictHint(t, verdict, true)],
    [formatAsOf(t, summary)],
    [next.isDoubleUnit && t('departures.doubleUnit')],
    [
      t('departures.spoken.arrivesAt', { time: formatTime(next) }),
      later.length > 0 && t('departures.then', { times: later.map(formatTime).join(', ') }),
    ],
  ];
  return sentences
    .map((clauses) => clauses.filter(Boolean).join(', '))
    .filter(Boolean)
    .join('. ');
}
