import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { printDocument } from '@/device/print';
import { StaffOverviewScreen, StaffReportScreen, StaffReportsScreen } from '@/screens/staff/desk';
import { mockServer, renderScreen, RESIDENT } from '../support/renderScreen';

const STAFF = { ...RESIDENT, role: 'staff' };

const REPORT = {
  id: 'report-id',
  reference: 'R-1001',
  category: 'pothole',
  description: 'Deep pothole beside the crossing.',
  landmark: 'Outside the school',
  lat: -33.815,
  lng: 151.17,
  status: 'submitted',
  created_at: '2027-03-09T23:00:00.000Z',
  photo_path: null,
  due_at: null,
  assignee_email: null,
  duplicate_of_id: null,
  previous_report_id: null,
  history: [],
  notes: [],
  related_reports: [],
  nearby_reports: [],
};

function renderReport(replies) {
  mockServer({ 'GET /staff/reports/report-id': REPORT, ...replies });
  return renderScreen(StaffReportScreen, { name: 'StaffReport', params: { id: REPORT.id }, profile: STAFF });
}

test('a report in the queue opens on its own screen', async () => {
  mockServer({
    'GET /staff/reports': { items: [REPORT], next: null },
    'GET /staff/reports/count': { count: 1 },
  });
  const { navigation } = await renderScreen(StaffReportsScreen, { name: 'StaffReports', profile: STAFF });

  await userEvent.press(await screen.findByText('R-1001 · Pothole'));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'StaffReport', params: { id: REPORT.id } });
});

test('a refused update shows the reason and keeps the reply', async () => {
  const refusal = { code: 'invalid_transition', message: 'R-1001 is already rejected, which is final.' };
  await renderReport({
    'POST /staff/reports/report-id/status': () => new Response(JSON.stringify(refusal), { status: 409 }),
  });

  await userEvent.paste(await screen.findByLabelText('Reply'), 'Filled today.');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Resolved' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send and mark resolved' }));

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Filled today.');
});

test('the job sheet goes to the print dialog with its photo inlined', async () => {
  await renderReport({
    'GET /staff/reports/report-id': { ...REPORT, photo_path: '/api/reports/report-id/photo' },
    'GET /reports/report-id/photo': () =>
      new Response(new Uint8Array([255, 216, 255]), { headers: { 'Content-Type': 'image/jpeg' } }),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Job sheet' }));

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.lastCall[0].html).toContain('src="data:image/jpeg;base64,/9j/"');
});

test('canceling the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printDocument('Job sheet', '')).resolves.toBeUndefined();
});

test('a failed print job rejects with a message for the user', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printDocument('Job sheet', '')).rejects.toThrow('This could not be printed.');
});

test('a week in the overview’s table opens that week’s reports', async () => {
  const week = { from: '2027-03-08', to: '2027-03-10', received: 7, resolved: 2 };
  const totals = { received: 7, resolved: 2, overdue: 0, median_days_to_resolve: 1 };
  mockServer({
    'GET /staff/overview': { ...week, totals, weeks: [week], categories: [], collection_dates: [] },
  });
  const { navigation } = await renderScreen(StaffOverviewScreen, { name: 'StaffOverview', profile: STAFF });

  await userEvent.press(await screen.findByRole('button', { name: 'Table: Reports by week' }));
  await userEvent.press(screen.getByRole('button', { name: '2 resolved, From 8 Mar' }));

  expect(navigation.getCurrentRoute().params).toEqual({ resolved_from: week.from, resolved_to: week.to });
});
