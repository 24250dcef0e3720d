import { format } from 'date-fns/format';

export function dayOf(iso: string): string {
  return format(iso, 'MMM d');
}

export function timeOf(iso: string): string {
  return format(iso, 'h:mm a');
}

export function dateAndTimeOf(iso: string): string {
  return format(iso, 'MMM d, yyyy, h:mm a');
}

export function sortableDateOf(iso: string): string {
  return format(iso, 'yyyy-MM-dd');
}
