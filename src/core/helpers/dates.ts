import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

/** A moment within a `yyyy-MM-dd` date. Read bare, it would be midnight UTC. */
export function noonOn(date: string): string {
  return `${date}T12:00:00`;
}

export function daysAfter(date: string, days: number): string {
  return sortableDateOf(addDays(noonOn(date), days));
}

export function dateOf(iso: string): string {
  return format(iso, 'MMM d, yyyy');
}

export function weekdayOf(iso: string): string {
  return format(iso, 'EEE');
}

export function dayOf(iso: string): string {
  return format(iso, 'MMM d');
}

export function timeOf(iso: string): string {
  return format(iso, 'h:mm a');
}

export function dateAndTimeOf(iso: string): string {
  return format(iso, 'MMM d, yyyy, h:mm a');
}

export function sortableDateOf(iso: string | Date): string {
  return format(iso, 'yyyy-MM-dd');
}
