import { TextDecoder } from 'node:util';
import { NavigationContainer } from '@react-navigation/native';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootNavigator } from '@/app/RootNavigator';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { overlayStore } from '@/components/overlay/overlayStore';
import type { RouteName, RouteParams } from '@/hooks/navigation';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/AppServices';

// The real engine runs on the test's thread, so a query may have to wait for a whole job.
configure({ asyncUtilTimeout: 30_000 });
// The engine needs encodings that Expo's TextDecoder lacks.
Object.assign(globalThis, { TextDecoder });

type Route = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName];

/** Renders the app's navigator and overlays, with `routes` stacked above the tabs. */
export function renderApp(services: AppServices, ...routes: Route[]) {
  overlayStore.setState(overlayStore.getInitialState());
  return render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, ...routes] }}>
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
        </NavigationContainer>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
}

/** Waits until the button shows and is enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}
