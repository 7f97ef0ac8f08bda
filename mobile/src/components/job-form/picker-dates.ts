import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

type Mode = 'date' | 'time';

// A picker shows a Date by the phone's clock. What it shows is what the employer means, so days and times
// cross over in local terms and never through UTC. Noon and mid-January keep clear of clock changes.

export function toPickerDate(mode: Mode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2027-01-15T${value}`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
