import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { App } from '../src/App';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/ui/DoubleTapGuard';
import { createFakePhone } from './fakes/createFakePhone';

export function renderApp(phone) {
  AppState.currentState = 'active';
  return render(<App services={phone.services} />);
}

/** Starts the app on an onboarded phone. `configurePhone` runs before the launch. */
export async function launchApp(options = {}, configurePhone = () => undefined) {
  const phone = await createFakePhone({ installedCodes: ['fr'], ...options });
  configurePhone(phone);
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Live' });
  return phone;
}

/** Waits first, as a person does, so that the press is not taken for half of a double tap. */
export async function pressControl(name, role = 'button') {
  await screen.findByRole(role, { name });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function openScenario(title) {
  await openTab('Practice');
  await pressControl(new RegExp(`^${title}, `));
}

export async function openPhrase(scenarioTitle, english) {
  await openScenario(scenarioTitle);
  await screen.findByLabelText('Sections');
  while (!screen.queryByRole('button', { name: english })) await pressControl(/^Next: /);
  await pressControl(english);
  await screen.findByRole('button', { name: 'Slow' });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pullToRefresh() {
  return act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

export function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach(listener => listener(state)));
}

/** The gesture needs a measured layout, so this fires its outcome. The e2e tests do a real swipe. */
export async function swipeLeft(testID) {
  const row = await screen.findByTestId(testID);
  await act(async () => fireEvent(row, 'swipeableOpen'));
}
