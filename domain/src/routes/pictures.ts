import * as v from 'valibot';
import { LIMITS } from '../limits';
import { PICTURE_WIDTHS } from '../rules/picture-size';
import { createParameterSchema } from '../schemas/query-parameter';
import { defineRoutes, describeJsonReply, FILE_REPLY } from './route';

export const pictureRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/staff/pictures',
    access: 'staff',
    upload: { field: 'file', maxBytes: LIMITS.staffImageBytes },
    status: 201,
    reply: describeJsonReply<{ url: string }>(),
  },
  get: {
    method: 'GET',
    path: '/pictures/:id',
    access: 'public',
    query: v.object({ width: createParameterSchema(v.picklist(PICTURE_WIDTHS.map(String))) }),
    reply: FILE_REPLY,
  },
});
