import * as v from 'valibot';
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
  ),
  closed_dates: v.pipe(v.array(calendarDateSchema), v.maxLength(100, 'Use at most 100 closed dates.')),
});
