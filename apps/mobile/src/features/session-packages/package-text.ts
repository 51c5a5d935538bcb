import { countDaysBetween, formatCount, formatMonthDay, type LocalDate, type SessionPackage } from '@tutor/domain';

/** "6/10 used". */
export function formatUsage({ usedSessions, totalSessions }: SessionPackage): string {
  return `${usedSessions}/${totalSessions} used`;
}

/** "Expires Feb 28" or "Expired Jan 3". */
export function formatExpiry(expiresOn: LocalDate, today: LocalDate): string {
  return `${expiresOn < today ? 'Expired' : 'Expires'} ${formatMonthDay(expiresOn, today)}`;
}

/** "Package started Jan 3" or "Package starts Feb 1, with 2 sessions already used". */
export function formatStart({ startsOn, initialUsedSessions }: SessionPackage, today: LocalDate): string {
  const startText = `Package ${startsOn > today ? 'starts' : 'started'} ${formatMonthDay(startsOn, today)}`;
  if (initialUsedSessions === 0) return startText;
  return `${startText}, with ${formatCount(initialUsedSessions, 'session')} already used`;
}

/** "today", "tomorrow" or "in 47 days". `date` must not be before `today`. */
export function formatDaysUntil(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
