import * as v from 'valibot';
import { GROUND_STATUSES } from '../records/grounds';
import { createTextSchema } from './text';

export const groundStatusSchema = v.picklist(GROUND_STATUSES, 'Choose a status.');
export const groundNoteSchema = createTextSchema(300);
