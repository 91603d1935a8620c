import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { signedOut } from '../../src/stores/session.store';
import { line } from './network';
import { createPhone } from './phone';

// The cache's day-long timers must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

const trueNow = Date.now;

/** By the phone's clock, so that what it has stored counts as old. */
export function letAMinutePass() {
  Date.now = () => trueNow() + 60_000;
}

beforeEach(() => {
  Date.now = trueNow;
  line.reset();
  // Answers from a real server arrive when they like, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let runningApp = { isAlive: false };

/** Starts the whole app on a phone, after killing the one that was running. */
export async function launch(server, phone = createPhone()) {
  await kill();
  onlineManager.setOnline(true);
  const app = (runningApp = { isAlive: true });
  const whileAlive = (storage) => ({
    ...storage,
    setItem: async (key, value) => app.isAlive && storage.setItem(key, value),
  });
  const device = {
    ...phone,
    storage: whileAlive(phone.storage),
    secrets: whileAlive(phone.secrets),
  };

  phone.display.hideSplash.mockClear();
  await render(<App device={device} apiUrl={server.url} />);
  await waitFor(() => expect(phone.display.hideSplash).toHaveBeenCalled());
  return phone;
}

/** As the system does: with no chance to write anything more. */
async function kill() {
  runningApp.isAlive = false;
  await cleanup();
}

/** Starts the app on a phone where this person signed in earlier. */
export async function launchAs(person, phone = createPhone(), destination = null) {
  await kill();
  const { body: user } = await person.api.get('/me');
  const state = { ...signedOut, token: person.session.token, user, ownerId: user.id, destination };
  await phone.secrets.setItem('session', JSON.stringify({ state, version: 1 }));
  return launch(person.server, phone);
}

export async function setAirplaneMode(phone, isOn) {
  phone.isConnected = !isOn;
  line.fault = () => (isOn ? 'before' : null);
  await act(() => phone.events.network.emit(!isOn));
}

export function untilCached(phone, text) {
  return waitFor(() => expect(phone.storage.values.get('cache')).toContain(text));
}
