/** An instant on Friday 15 January 2027, from a Madrid time such as "08:30" or "08:30:15". */
export function toInstantMs(cityTime) {
  return Date.parse(`2027-01-15T${cityTime.length === 5 ? `${cityTime}:00` : cityTime}+01:00`);
}

export function toIsoInstant(cityTime) {
  return new Date(toInstantMs(cityTime)).toISOString();
}
