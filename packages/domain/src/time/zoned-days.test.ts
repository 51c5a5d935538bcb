import { getInstant } from './calendar';
import { getDayInstant, listZonedDays } from './zoned-days';

const TIMES = ['00:00', '00:30', '01:30', '02:30', '12:00', '23:30', '24:00'];

// Santiago and Havana change at midnight, and Lord Howe changes by half an hour.
test.each(['America/New_York', 'America/Santiago', 'America/Havana', 'America/Nuuk', 'Australia/Lord_Howe'])(
  'getDayInstant agrees with getInstant on every day of 2027 in %s',
  (timeZone) => {
    const days = listZonedDays('2027-01-01', '2027-12-31', timeZone);

    expect(days.flatMap((day) => TIMES.map((time) => getDayInstant(day, time)))).toEqual(
      days.flatMap(({ date }) => TIMES.map((time) => getInstant(date, time, timeZone))),
    );
  },
);
