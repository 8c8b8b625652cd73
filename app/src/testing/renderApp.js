import { createFakeServer, fixedToken } from '@ashore/dev/fakeServer';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App';
import { createSessionStore } from '../storage/sessionStore';
import { pressBackButton } from './device';
import { createTestServices } from './services';

async function launchApp(services) {
  render(<App services={services} />);
  await act(async () => {});
}

/**
 * Renders the whole app against a fake server, signed in as its fixed user.
 *
 * @param {object} [options]
 * @param {ReturnType<typeof createFakeServer>} [options.server]
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.services] Replaces some of the test services.
 * @returns `restartApp()` kills the app and launches it again on the same storage.
 */
export async function renderApp({
  server = createFakeServer(),
  isSignedIn = true,
  services: overrides,
} = {}) {
  const services = { ...createTestServices(server), ...overrides };
  if (isSignedIn) {
    await createSessionStore(services).write({ token: fixedToken, user: server.state.user });
  }
  await launchApp(services);

  async function restartApp() {
    screen.unmount();
    await launchApp(services);
  }

  return { server, services, restartApp };
}

/** Waits for the control with this accessible name and role, and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Opens a tab by its label. React Navigation gives tabs a different role on each platform. */
export async function openTab(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

/** Presses Android's back button, or on iOS the screen's own. */
export function goBack() {
  return Platform.OS === 'android' ? pressBackButton() : press('Back');
}
