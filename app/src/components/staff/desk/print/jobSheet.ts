import { html, type Markup } from '@fingerpost/domain/html';
import type { Timestamp } from '@fingerpost/domain/records/common';
import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { REPORT_STATUS_LABELS } from '@fingerpost/domain/records/reports';
import type { Village } from '@fingerpost/domain/records/village';
import { describePosition, type Place } from '@fingerpost/domain/rules/geography';
import { toCalendarDate } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { formatReportTitle, formatStaffName } from '../deskLabels';
import { buildPrintMap } from './printMap';

interface JobSheetContent {
  report: DeskReport;
  village: Village;
  photoUrl: string | null;
  nearestPlace: Place | undefined;
}

/** Leaves out the reporter's details and the private notes, since the sheet leaves the office. */
export function buildJobSheet({ report, village, photoUrl, nearestPlace }: JobSheetContent): Markup {
  const formatDay = (time: Timestamp) => formatDate(toCalendarDate(time, village.utc_offsets), 'full');
  const facts = Object.entries({
    Landmark: report.landmark,
    Position: nearestPlace && describePosition(report, nearestPlace),
    Coordinates: `${report.lat.toFixed(5)}, ${report.lng.toFixed(5)}`,
    Status: REPORT_STATUS_LABELS[report.status],
    Received: formatDay(report.created_at),
    Due: report.due_at && formatDay(report.due_at),
    'Assigned to': report.assignee_email && formatStaffName(report.assignee_email),
  });
  const factRows = facts.map(
    ([name, value]) =>
      value &&
      html`<tr>
        <th scope="row" style="width: 30mm">${name}</th>
        <td>${value}</td>
      </tr>`,
  );

  return html`
    <p class="muted">${village.council_name} · Job sheet</p>
    <h1>${formatReportTitle(report)}</h1>
    <p class="multiline">${report.description}</p>
    <div class="columns">
      <div>
        <table style="table-layout: fixed">
          ${factRows}
        </table>
      </div>
      ${photoUrl && html`<div class="centered"><img alt="Photo of the issue" src="${photoUrl}" style="max-height: 72mm" /></div>`}
    </div>
    <h2>Location</h2>
    ${buildPrintMap(report, village.map_tile_url, nearestPlace)}
    <p class="muted">${village.map_attribution}</p>
    <h2>Work done</h2>
    <table>
      <tr>
        <td colspan="2" style="height: 14mm"></td>
      </tr>
      <tr>
        <th style="height: 12mm">Name</th>
        <th>Date</th>
      </tr>
    </table>
  `;
}
