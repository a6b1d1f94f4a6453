import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openPhrase, pressControl } from '../appDriver';

describe('Show', () => {
  async function openShow() {
    await launchApp();
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Show');
  }

  test('prompts the other person in their own language', async () => {
    await openShow();
    expect(await screen.findByText('Answer prompt in fr')).toBeVisible();
  });

  test('reveals the meaning of the tapped reply', async () => {
    await openShow();
    await pressControl('Serré ou allongé ?', 'radio');
    expect(screen.getByText('Short or long?')).toBeVisible();
  });

  test('offers "None of these"', async () => {
    await openShow();
    await pressControl('Nessuna di queste');
    expect(screen.getByText('None of these.')).toBeVisible();
  });

  test('keeps the meaning of another reply hidden', async () => {
    await openShow();
    await pressControl('Serré ou allongé ?', 'radio');
    expect(screen.queryByText('To have here?')).toBeNull();
  });

  test('does not take a double tap for the other person’s answer', async () => {
    await openShow();
    fireEvent.press(await screen.findByRole('radio', { name: 'Sur place ?' }));
    expect(screen.queryByText('To have here?')).toBeNull();
  });

  test('keeps the meaning upright for the traveller when flipped', async () => {
    await openShow();
    await pressControl('Flip to face the other person');
    expect(screen.getByTestId('upright')).toHaveStyle({
      transform: [{ rotate: '180deg' }],
    });
  });
});
