import { buildCreateSchema, buildUpdateSchema } from '../lists/descriptions';
import type { ListName, ListRecords } from '../lists/names';
import { defineRoutes, describeJsonReply, EMPTY_REPLY } from './route';

export function getStaffListRoutes<Name extends ListName>(listName: Name) {
  const path: `/staff/${ListName}` = `/staff/${listName}`;
  const recordReply = describeJsonReply<ListRecords[Name]>();
  return defineRoutes({
    list: { method: 'GET', path, access: 'staff', reply: describeJsonReply<ListRecords[Name][]>() },
    get: { method: 'GET', path: `${path}/:id`, access: 'staff', reply: recordReply },
    create: {
      method: 'POST',
      path,
      access: 'staff',
      body: buildCreateSchema(listName),
      status: 201,
      reply: recordReply,
    },
    update: {
      method: 'PATCH',
      path: `${path}/:id`,
      access: 'staff',
      body: buildUpdateSchema(listName),
      reply: recordReply,
    },
    delete: { method: 'DELETE', path: `${path}/:id`, access: 'staff', reply: EMPTY_REPLY },
  });
}
