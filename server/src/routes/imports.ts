import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { IMPORT_LIST_NAMES } from '@fingerpost/domain/records/imports';
import { getExportRoute, getImportRoute } from '@fingerpost/domain/routes/imports';
import { getToday } from '@fingerpost/domain/time/calendar';
import { getVillageTime, type ServiceContext } from '../services/context';
import { CSV_CONTENT_TYPE } from '../services/csv';
import { readImportFile } from '../services/imports/import-file';
import { exportList } from '../services/imports/list-export';
import { applyImport, previewImport } from '../services/imports/list-import';
import { bindRoute, type RouteBinding } from './http/binding';
import { requireFile } from './http/request-body';

export function bindImportRoutes(context: ServiceContext): RouteBinding[] {
  return [
    ...IMPORT_LIST_NAMES.map((listName) =>
      bindRoute(getImportRoute(listName), async ({ actor, file, query, body }) => {
        const options = { ...body, ...query };
        const importFile = await readImportFile(
          listName,
          requireFile(file).data,
          options,
          getVillageTime(context),
        );
        const rows = await (options.dry_run === 'true'
          ? previewImport(context, importFile)
          : applyImport(context, actor, importFile));
        return { spreadsheet: importFile.spreadsheet, calendar: importFile.calendar, rows };
      }),
    ),
    ...LIST_NAMES.map((listName) =>
      bindRoute(getExportRoute(listName), async () => ({
        contentType: CSV_CONTENT_TYPE,
        fileName: `${listName}-${getToday(getVillageTime(context))}.csv`,
        body: await exportList(context, listName),
      })),
    ),
  ];
}
