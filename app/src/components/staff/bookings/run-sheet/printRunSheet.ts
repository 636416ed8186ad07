import { html, type Markup } from '@fingerpost/domain/html';
import type { RunSheet, StaffBooking } from '@fingerpost/domain/records/bookings';
import { describeItems } from '@fingerpost/domain/rules/booking-items';
import { formatAddress } from '@fingerpost/domain/rules/street-address';
import { formatDate } from '@fingerpost/domain/time/format';
import { printDocument } from '@/device/print';
import { describeRun } from './RunSummaryCard';

function buildStopRow(booking: StaffBooking): Markup {
  return html`<tr>
    <td width="6%"><span class="checkbox">${booking.status === 'collected' && '✓'}</span></td>
    <td width="40%">
      <strong>${formatAddress(booking.address)}</strong>
      ${booking.status === 'requested' && html`<div class="muted">Not confirmed</div>`}
    </td>
    <td>${describeItems(booking)}</td>
    <td width="14%">${booking.reference}</td>
  </tr>`;
}

export function printRunSheet(runSheet: RunSheet, councilName: string): Promise<void> {
  const title = `Run sheet for ${formatDate(runSheet.collection_date.date, 'full')}`;
  const streets = runSheet.streets.map(
    ({ name, bookings }) =>
      html`<h2>${formatAddress(name)}</h2>
        <table>
          ${bookings.map(buildStopRow)}
        </table>`,
  );
  return printDocument(
    title,
    html`<h1>${title}</h1>
      <p class="muted">${councilName} · ${describeRun(runSheet)}</p>
      ${streets}`,
  );
}
