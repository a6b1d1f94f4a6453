import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl } from './appDriver';

const TAP_GAP_MS = 150;

/** The second tap lands on the control that the first tap put under the finger. */
export async function pressTwiceQuickly(firstName, secondName) {
  await pressControl(firstName);
  await advanceTime(TAP_GAP_MS);
  const control = screen.getByRole('button', { name: secondName });
  await act(async () => fireEvent.press(control));
}
