export function minutesAfter(start: Date, minutes: number): Date {
  return new Date(start.getTime() + minutes * 60_000);
}

/** Days of 24 hours, whatever the server's own time zone does in summer. */
export function daysAfter(start: Date, days: number): Date {
  return minutesAfter(start, days * 24 * 60);
}

export function daysBefore(end: Date, days: number): Date {
  return daysAfter(end, -days);
}
