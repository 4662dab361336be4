import { useTranslation } from 'react-i18next';

import { getBusTimetableKey, type BoardEntry } from '@/domain/busBoard';
import type { Countdown } from '@/domain/departures';
import { summarizeDepartures } from '@/domain/departureSummary';
import { formatAsOf, formatSpokenCountdown, formatSpokenVehicle } from '@/i18n/formatDepartures';
import { labelSchedule } from '@/i18n/formatSchedule';
import { useColors } from '@/theme/theme';

import { useClockSelector } from './useClockSelector';
import { useSchedule } from './useSchedule';

interface BusEntryStatus {
  lineCode: string;
  lineColor: string;
  destination: string;
  next: Countdown | undefined;
  following: Countdown | undefined;
  isStale: boolean;
  asOfText: string | null;
  /** Stands in for the figures when there is no `next`: the timetable, or "No estimate". */
  fallbackText: string;
  spokenLabel: string;
}

/** The badge of an entry. A code outside the network is grey. */
export function useBusEntryBadge({ line, lineId }: BoardEntry): { lineCode: string; lineColor: string } {
  const colors = useColors();
  return { lineCode: line?.code ?? lineId, lineColor: line?.color ?? colors.secondaryText };
}

/** What a row or a chip says about one line at one pole. */
export function useBusEntryStatus(entry: BoardEntry, isLoading: boolean): BusEntryStatus {
  const { t } = useTranslation();
  const badge = useBusEntryBadge(entry);
  const schedule = useSchedule(getBusTimetableKey(entry));
  const summary = useClockSelector((nowMs) => summarizeDepartures(entry.list, null, nowMs));
  const { countdowns, isStale } = summary;
  const asOfText = formatAsOf(t, summary);
  const [next, following] = countdowns;
  const destination = next?.destination ?? entry.destination;

  const vehicle = formatSpokenVehicle(t, { mode: 'bus', lineCode: badge.lineCode, destination });
  const formatFallback = (scheduleText: string | undefined): string => {
    if (!schedule || !scheduleText) return t('bus.noEstimate');
    // Among live figures, the timetable needs a label of its own.
    return isStale ? scheduleText : labelSchedule(t, schedule, scheduleText);
  };
  const spokenFallback = isLoading ? t('common.loading') : formatFallback(schedule?.spokenText);
  const clauses = next
    ? [
        `${vehicle} ${formatSpokenCountdown(t, next)}`,
        following && t('departures.then', { times: formatSpokenCountdown(t, following) }),
        asOfText,
      ]
    : [vehicle, spokenFallback];

  return {
    ...badge,
    destination,
    next,
    following,
    isStale,
    asOfText,
    fallbackText: formatFallback(schedule?.text),
    spokenLabel: clauses.filter(Boolean).join(', '),
  };
}
