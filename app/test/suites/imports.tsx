import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { StaffImportScreen } from '@/screens/staff/imports';
import { createCacheFile } from '../support/photoMocks';
import { mockServer, renderScreen } from '../support/renderScreen';

const NEW_ROW = {
  row_number: 2,
  action: 'create',
  record: { name: 'Community bus' },
  previous: {},
  problems: [],
  notes: [],
};

async function pressImportScreenButton(name) {
  await renderScreen(StaffImportScreen, { name: 'StaffImport', params: { list: 'services' } });
  await userEvent.press(screen.getByRole('button', { name }));
}

test('a picked document is previewed', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'services.csv', ...createCacheFile() }],
  });
  mockServer({
    'POST /staff/imports/services': ({ body }) => ({
      spreadsheet: { sheet_names: [], columns: [] },
      rows: body.has('file') ? [NEW_ROW] : [],
    }),
  });

  await pressImportScreenButton('Choose a file');

  await userEvent.press(await screen.findByRole('radio', { name: 'Preview' }));

  expect(screen.getByText('Community bus')).toBeOnTheScreen();
});

test('cancelling the picker keeps the first step', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await pressImportScreenButton('Choose a file');

  expect(screen.getByText('Start from a file you have')).toBeOnTheScreen();
});

test('an export opens the share sheet under its file name', async () => {
  const headers = {
    'Content-Type': 'text/csv; charset=utf-8',
    'Content-Disposition': 'attachment; filename="services.csv"',
  };
  mockServer({ 'GET /staff/services.csv': () => new Response('Name', { headers }) });

  await pressImportScreenButton(/Export/);

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/services\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
});
