/** Tunisia is an hour ahead of UTC all year. Not `Intl`, whose time zones vary from phone to phone. */
const offsetMilliseconds = 3_600_000;

/** The calendar day in Africa/Tunis, as "2027-01-08". */
export function dayInTunis(instant: Date): string {
  return new Date(instant.getTime() + offsetMilliseconds).toISOString().slice(0, 10);
}

export function yearInTunis(instant: Date): number {
  return Number(dayInTunis(instant).slice(0, 4));
}

export function startOfDayInTunis(day: string): Date {
  return new Date(Date.parse(day) - offsetMilliseconds);
}
