import { randomUUID } from 'node:crypto';
import type { Profile } from '@fingerpost/domain/records/account';
import type { DeskReportDetail } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { type NewReport, reportRoutes } from '@fingerpost/domain/routes/reports';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { isInsideBoundary } from '@fingerpost/domain/rules/boundary';
import { checkStatusChange, isOpenStatus } from '@fingerpost/domain/rules/report-status';
import { buildBoundaryRefusal } from '@fingerpost/domain/rules/report-submission';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { assertAllowed, createNotFoundError, createRefusalError } from '@fingerpost/server/errors';
import { bindRoute, type RouteBinding } from '@fingerpost/server/routes/http/binding';
import { reencodeImage } from '@fingerpost/server/services/images';
import { buildProgressNotification, buildReceipt } from '@fingerpost/server/services/reports/messages';
import { PHOTO_OPTIONS } from '@fingerpost/server/services/reports/submission';
import { listRecords } from './list-order';
import { notifyResident, sendEmail } from './messages';
import { findRetriedRecord } from './retries';
import { type MemoryContext, requireEntry, type StoredReport } from './store';

export function insertReport(
  { store, clock }: MemoryContext,
  values: Omit<NewReport, 'previous_report_id'> & Partial<StoredReport>,
): StoredReport {
  const now = clock.getTime().toISOString();
  const report: StoredReport = {
    reference: store.generateReference('R'),
    user_id: null,
    photo_path: null,
    status: 'submitted',
    staff_reply: null,
    previous_report_id: null,
    duplicate_of_id: null,
    created_at: now,
    updated_at: now,
    closed_at: null,
    history: [{ id: randomUUID(), report_id: values.id, status: 'submitted', note: null, at: now }],
    ...values,
  };
  store.reports.set(report.id, report);
  return report;
}

export function bindReportRoutes(context: MemoryContext): RouteBinding[] {
  const { store, settings } = context;

  function requireReadableReport(actor: Profile, id: string): StoredReport {
    const report = requireEntry(store.reports, id, 'report');
    if (report.user_id !== actor.id && actor.role !== 'staff') throw createNotFoundError('report');
    return report;
  }

  return [
    bindRoute(reportRoutes.list, ({ actor }) =>
      [...store.reports.values()].filter(({ user_id }) => user_id === actor.id).reverse(),
    ),
    bindRoute(reportRoutes.get, ({ actor, id }) => requireReadableReport(actor, id)),
    bindRoute(reportRoutes.getPhoto, ({ actor, id }) => ({
      contentType: 'image/jpeg',
      body: requireEntry(store.photos, requireReadableReport(actor, id).id, 'photo'),
    })),
    bindRoute(reportRoutes.create, async ({ actor, body, file }) => {
      if (!isInsideBoundary(body, settings.VILLAGE_BOUNDARY_FILE ?? null)) {
        throw createRefusalError(buildBoundaryRefusal(settings.COUNCIL_NAME, listRecords(store, 'contacts')));
      }
      const photo = file && (await reencodeImage(file.data, PHOTO_OPTIONS));
      const retriedReport = findRetriedRecord(store, store.reports, actor, body);
      if (retriedReport) return retriedReport;
      const id = body.id ?? randomUUID();
      if (photo) store.photos.set(id, photo);
      const report = insertReport(context, {
        ...body,
        id,
        user_id: actor.id,
        photo_path: photo && buildRoutePath(reportRoutes.getPhoto, { id }),
      });
      await sendEmail(context, actor.email, buildReceipt(report));
      return report;
    }),
  ];
}

export function bindStaffReportRoutes(context: MemoryContext): RouteBinding[] {
  const { store, clock } = context;

  function toDeskReport(report: StoredReport): DeskReportDetail {
    return {
      ...report,
      reporter_email: store.profiles.get(report.user_id ?? '')?.email ?? null,
      caller_name: null,
      caller_phone: null,
      assignee_id: null,
      assignee_email: null,
      duplicate_of_reference: null,
      due_at: null,
      follower_count: 0,
      notes: [],
      related_reports: [],
      nearby_reports: [],
    };
  }

  function findReports({ status = 'all' }: ReportFilter): DeskReportDetail[] {
    return [...store.reports.values()]
      .filter(
        (report) =>
          status === 'all' || status === report.status || (status === 'open' && isOpenStatus(report.status)),
      )
      .reverse()
      .map(toDeskReport);
  }

  return [
    bindRoute(reportDeskRoutes.list, ({ query }) => ({ items: findReports(query), next: null })),
    bindRoute(reportDeskRoutes.count, ({ query }) => ({ count: findReports(query).length })),
    bindRoute(reportDeskRoutes.get, ({ id }) => toDeskReport(requireEntry(store.reports, id, 'report'))),
    bindRoute(reportActionRoutes.changeStatus, async ({ id, body }) => {
      const report = requireEntry(store.reports, id, 'report');
      const { status = report.status, note } = body;
      assertAllowed(checkStatusChange(report, status));
      const at = clock.getTime().toISOString();
      report.history.push({ id: randomUUID(), report_id: id, status, note, at });
      Object.assign(report, {
        status,
        staff_reply: note ?? report.staff_reply,
        updated_at: at,
        closed_at: isOpenStatus(status) ? null : at,
      });
      const deskReport = toDeskReport(report);
      await notifyResident(
        context,
        report.user_id,
        buildProgressNotification(deskReport, report, note).content,
      );
      return deskReport;
    }),
  ];
}
