// Prints JSON with the local clock at each ISO instant in the arguments, in the time zone of `TZ`,
// and the streak of a learner who was active at every instant so far.
import { EMPTY_STREAK, recordActivity } from '@/rules/streak';
import { getMillisecondsUntilTomorrow, toLocalDate, toLocalTime } from '@/utils/dates';

let streak = EMPTY_STREAK;
const clocks = process.argv.slice(2).map((argument) => {
  const instant = new Date(argument);
  const date = toLocalDate(instant);
  streak = recordActivity(streak, date);
  return {
    date,
    time: toLocalTime(instant),
    minutesUntilTomorrow: getMillisecondsUntilTomorrow(instant) / 60_000,
    streak,
  };
});
process.stdout.write(JSON.stringify(clocks));
