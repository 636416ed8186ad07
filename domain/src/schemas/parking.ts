import * as v from 'valibot';
import { clampFreeSpaces } from '../rules/parking';
import { createRequiredTextSchema } from './text';

export const MAX_CAPACITY = 100_000;

export const externalIdSchema = createRequiredTextSchema(200);

const COUNT_MESSAGE = 'Enter a whole number.';

/** Counters drift below zero and above capacity, so any whole number is accepted and then clamped. */
export const freeSpacesSchema = v.pipe(
  v.number(COUNT_MESSAGE),
  v.integer(COUNT_MESSAGE),
  v.transform((count) => clampFreeSpaces(count, MAX_CAPACITY)),
);
