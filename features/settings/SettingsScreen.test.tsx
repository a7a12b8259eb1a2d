import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '@/testing/appServices';
import { pressButton, renderApp } from '@/testing/renderApp';

function openSettings() {
  const services = createTestServices();
  renderApp(services);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return services.preferences;
}

describe('Settings', () => {
  it('stores the default preset', async () => {
    const preferences = openSettings();
    await pressButton(/^Default preset/);
    fireEvent.press(await screen.findByRole('radio', { name: /^Micro/ }));
    await waitFor(() => expect(preferences.getValue().defaultPreset).toBe('micro'));
  });

  it('lists the licences', async () => {
    openSettings();
    await pressButton(/^About/);
    await pressButton(/icences/);
    expect(await screen.findAllByText('MIT')).not.toHaveLength(0);
  });
});
