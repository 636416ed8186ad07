import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Callout } from '@/components/base/Callout';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { BarChart } from '@/components/staff/charts/BarChart';
import { TabBar } from '@/navigation/TabBar';
import { renderScreen } from '../support/renderScreen';

test('an alert is announced on iOS and is a live region on Android', async () => {
  await renderScreen(() => <Callout role="alert" tone="danger" message="That date is full." />);

  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That date is full.');
  else expect(screen.UNSAFE_queryByProps({ role: 'alert', 'aria-live': 'polite' })).not.toBeNull();
});

test('an alert on a hidden screen is not announced', async () => {
  const queries = [{ data: [], error: null, dataUpdatedAt: Date.now() }];
  const { navigation, services } = await renderScreen(() => <OfflineBanner queries={queries} />);
  await act(async () => navigation.navigate('Contact'));
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () => services.onlineStore.setState(false));

  expect(screen.getByText(/^Offline/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a tab has a role that the platform announces', async () => {
  await renderScreen(() => <TabBar activeTab="Home" />);

  expect(
    screen.getByRole(Platform.select({ ios: 'button', android: 'tab' }), { name: 'Home' }),
  ).toBeSelected();
});

test('a chart’s accessible name has its values', async () => {
  await renderScreen(() => (
    <BarChart
      width={320}
      label="Usual spaces"
      groupHeading="Hour"
      series={[{ name: 'Free', tone: 'success' }]}
      groups={[{ label: '9 am', values: [42] }]}
    />
  ));

  expect(screen.getByRole('img')).toHaveAccessibleName(/9 am.*42/);
});
