import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The date on this device's calendar, as `2027-03-31`. `toISOString` would give UTC's. */
export function toDay(date: Date | number): string {
  return formatISO(date, { representation: 'date' });
}

/** The moment that the day starts on this device. */
export function fromDay(day: string): Date {
  return parseISO(day);
}

export function today(): string {
  return toDay(Date.now());
}
