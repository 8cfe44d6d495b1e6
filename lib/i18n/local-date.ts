import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function toLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getLocalToday(): string {
  return toLocalDate(new Date());
}

/** Parses a timestamp, or `YYYY-MM-DD` as local midnight; `new Date` would take it as UTC. */
export function parseIsoDate(isoText: string): Date {
  return parseISO(isoText);
}
