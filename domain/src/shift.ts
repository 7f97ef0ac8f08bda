/** Times are `HH:mm`. A shift over midnight belongs to the day on which it starts. */
export interface Shift {
  startTime: string;
  endTime: string;
}

const MINUTES_A_DAY = 24 * 60;

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function shiftMinutes({ startTime, endTime }: Shift): number {
  return (minuteOfDay(endTime) - minuteOfDay(startTime) + MINUTES_A_DAY) % MINUTES_A_DAY;
}

export function endsNextDay({ startTime, endTime }: Shift): boolean {
  return endTime < startTime;
}
