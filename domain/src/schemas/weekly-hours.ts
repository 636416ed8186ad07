import * as v from 'valibot';
import { findOverlappingPeriod, formatWeekday } from '../rules/opening-periods';
import { calendarDateSchema, clockTimeSchema, createIntegerSchema } from './values';

const periodSchema = v.object({
  weekday: createIntegerSchema(1, 7),
  opens: clockTimeSchema,
  closes: clockTimeSchema,
});

export const weeklyHoursSchema = v.object({
  periods: v.pipe(
    v.array(periodSchema),
    v.minLength(1, 'Add the hours for at least one day.'),
    v.maxLength(28, 'Use at most 28 sets of hours in a week.'),
    v.rawCheck(({ dataset, addIssue }) => {
      const period = dataset.issues ? undefined : findOverlappingPeriod(dataset.value);
      if (period) addIssue({ message: `Two sets of hours overlap on ${formatWeekday(period.weekday)}.` });
    }),
  ),
  closed_dates: v.pipe(v.array(calendarDateSchema), v.maxLength(100, 'Use at most 100 closed dates.')),
});
