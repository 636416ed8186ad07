import { screen, userEvent } from '@testing-library/react-native';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { mockServer, renderScreen } from '../support/renderScreen';

function buildOffer(values) {
  return {
    id: 'offer-id',
    business_id: 'business-id',
    business_name: 'Corner Bakery',
    business_category: 'Cafés',
    business_photo_url: null,
    title: 'Two for one',
    published: true,
    valid_from: '2020-01-01',
    valid_to: '2099-01-01',
    ...values,
  };
}

test('an offer opens its business', async () => {
  mockServer({ 'GET /offers': [buildOffer()] });
  const { navigation } = await renderScreen(HomeScreen);

  await userEvent.press(await screen.findByText('Two for one'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'BusinessDetail',
    params: { id: 'business-id' },
  });
});

test('an offer that expired after it was downloaded is not shown', async () => {
  mockServer({ 'GET /offers': [buildOffer({ valid_to: '2020-01-02' })] });

  await renderScreen(HomeScreen);

  expect(await screen.findByText('No current offers')).toBeOnTheScreen();
});
