import type { EntitySchema } from 'typeorm';
import * as account from './account';
import * as bookings from './bookings';
import * as council from './council';
import * as desk from './desk';
import * as grounds from './grounds';
import * as guide from './guide';
import * as parking from './parking';
import * as reports from './reports';

export const ENTITIES = [account, bookings, council, desk, grounds, guide, parking, reports].flatMap(
  (module): EntitySchema[] => Object.values(module),
);
