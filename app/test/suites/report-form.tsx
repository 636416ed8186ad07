import { LIMITS } from '@fingerpost/domain/limits';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { readDraftPhoto } from '@/device/draftPhotos';
import { compressPhoto } from '@/device/photos';
import { NewReportScreen } from '@/screens/reports/NewReportScreen';
import { pressButton, pressControl } from '../support/controls';
import { createCacheFile, nativePhotoCalls } from '../support/photoMocks';
import { mockServer, renderScreen, RESIDENT } from '../support/renderScreen';

const DESCRIPTION = 'Deep pothole beside the crossing.';

const postReport = jest.fn(() => ({ reference: 'R-1001' }));
beforeEach(() => void mockServer({ 'POST /reports': postReport }));

async function openForm(options) {
  const app = await renderScreen(NewReportScreen, { name: 'NewReport', profile: RESIDENT, ...options });
  await screen.findByRole('button', { name: 'Send report', disabled: false });
  return app;
}

async function fillForm() {
  await pressControl('radio', 'Pothole');
  await fireEventAsync.changeText(screen.getByLabelText('Description'), DESCRIPTION);
  await pressButton('Confirm this spot');
}

async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Capture');
  await screen.findByLabelText('Photo of the issue');
}

async function restartApp() {
  await screen.unmountAsync();
  // Signing in again would clear the drafts, since the new services hold no earlier profile.
  await openForm({ profile: undefined });
}

describe('the camera', () => {
  test('when denied, leaves the report sendable without a photo', async () => {
    nativePhotoCalls.requestPermission.mockResolvedValueOnce({ granted: false, canAskAgain: true });
    await openForm();
    await pressButton('Take photo');
    await screen.findByText(/do not have permission/);

    await fillForm();
    await pressButton('Send report');

    expect(await screen.findByText(/Report R-1001 sent/)).toBeOnTheScreen();
  });

  test('when denied permanently, offers the system settings', async () => {
    nativePhotoCalls.requestPermission.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    await openForm();
    await pressButton('Take photo');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('that fails to start is reported', async () => {
    nativePhotoCalls.startCamera.mockImplementationOnce(({ onMountError }) => onMountError());
    await openForm();

    await pressButton('Take photo');

    expect(await screen.findByText(/camera could not be used/)).toBeOnTheScreen();
  });

  test('that fails to capture is reported', async () => {
    nativePhotoCalls.takePicture.mockRejectedValueOnce(new Error('Image could not be captured'));
    await openForm();

    await pressButton('Take photo');
    await pressButton('Capture');

    expect(await screen.findByText(/camera could not be used/)).toBeOnTheScreen();
  });
});

describe('compression', () => {
  test.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [640, 480, []],
  ])('limits the long edge of %i by %i without enlarging it', async (width, height, expectedCalls) => {
    await compressPhoto({ ...createCacheFile(), width, height });

    expect(nativePhotoCalls.resize.mock.calls).toEqual(expectedCalls);
  });

  test('repeats until the file is at most 1.5 MB', async () => {
    nativePhotoCalls.save
      .mockResolvedValueOnce(createCacheFile(LIMITS.reportPhotoBytes + 1))
      .mockResolvedValueOnce(createCacheFile(LIMITS.reportPhotoBytes));

    const uri = await compressPhoto(await nativePhotoCalls.takePicture());

    expect(new File(uri).size).toBe(LIMITS.reportPhotoBytes);
  });

  test('deletes the full-size capture', async () => {
    const capture = await nativePhotoCalls.takePicture();

    await compressPhoto(capture);

    expect(new File(capture.uri).exists).toBe(false);
  });
});

describe('a draft', () => {
  test('keeps its text, pin and photo across a restart and a cleared cache', async () => {
    await openForm();
    await fillForm();
    await takePhoto();

    Paths.cache.list().forEach((entry) => entry.delete());
    await restartApp();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByText(/Pin placed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo of the issue')).toBeOnTheScreen();
  });

  test('is emptied by Start again', async () => {
    await openForm();
    await fillForm();
    await takePhoto();
    await restartApp();

    await pressButton('Start again');
    await pressButton('Discard draft');

    await waitFor(() => expect(screen.getByLabelText('Description')).toHaveDisplayValue(''));
    expect(await readDraftPhoto('report')).toBeNull();
  });

  test('loses its photo on sign-out', async () => {
    const { services } = await openForm();
    await takePhoto();

    await act(() => services.session.end());

    expect(await readDraftPhoto('report')).toBeNull();
  });
});

describe('sending', () => {
  test('uploads the photo as a File, which expo/fetch requires', async () => {
    // Node's FormData would turn the File into a string, so the test inspects the call.
    const appendPart = jest.spyOn(FormData.prototype, 'append');
    await openForm();
    await fillForm();
    await takePhoto();

    await pressButton('Send report');

    await screen.findByText(/Report R-1001 sent/);
    expect(appendPart).toHaveBeenCalledWith('description', DESCRIPTION);
    expect(appendPart).toHaveBeenCalledWith('photo', expect.any(File));
  });

  test('is when push permission is first requested', async () => {
    const pushGateway = { register: jest.fn(async () => null) };
    await openForm({ pushGateway });
    await fillForm();
    expect(pushGateway.register).not.toHaveBeenCalled();

    await pressButton('Send report');

    await waitFor(() => expect(pushGateway.register).toHaveBeenCalled());
  });

  test('an edited copy of a report that has arrived uses a new id, once the person asks', async () => {
    postReport.mockReturnValueOnce(new Response('{"code":"id_in_use","message":"Clash."}', { status: 409 }));
    await openForm();
    await fillForm();
    await pressButton('Send report');

    await pressButton('Send this as a second report');

    await screen.findByText(/Report R-1001 sent/);
    expect(new Set(postReport.mock.calls.map(([{ body }]) => JSON.parse(body).id)).size).toBe(2);
  });
});
