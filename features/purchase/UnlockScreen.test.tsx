import { screen } from '@testing-library/react-native';
import { FakeEntitlements } from '@/dev/fakeEntitlements';
import { createTestServices } from '@/testing/appServices';
import { pressButton, renderApp } from '@/testing/renderApp';

describe('Unlock', () => {
  it.each([
    ['locked', /^Thank you/],
    ['refused', /^The store did not complete the purchase/],
  ])('shows the outcome of a purchase in the %s mode', async (mode, expectedText) => {
    renderApp(createTestServices({ entitlements: Object.assign(new FakeEntitlements(), { mode }) }), {
      name: 'Unlock',
    });
    await pressButton('Unlock');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
