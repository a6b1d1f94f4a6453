import { screen } from '@testing-library/react-native';
import { launchApp, openScenario, openTab, pressControl } from '../appDriver';

describe('My needs', () => {
  const settings = { dietaryRestrictions: ['peanuts'] };

  test('a picked allergy leads a food scenario', async () => {
    await launchApp();
    await openTab('Settings');
    await pressControl(/^My needs/);
    await pressControl('Peanuts', 'checkbox');
    await pressControl('Done');
    await openScenario('Café');
    await screen.findByText('Your needs');
    const targets = screen
      .getAllByText(/^(Il y a des arachides|Un café)/)
      .map(text => text.props.children);
    expect(targets).toEqual(['Il y a des arachides ?', 'Un café, merci.']);
  });

  test('are listed once in Allergies & Diet', async () => {
    await launchApp({ settings });
    await openScenario('Allergies & Diet');
    expect(await screen.findAllByText('Il y a des arachides ?')).toHaveLength(1);
  });

  test('are omitted from a scenario without food', async () => {
    await launchApp({ settings });
    await openScenario('Pharmacy');
    await screen.findByText('J’ai mal à la tête.');
    expect(screen.queryByText('Your needs')).toBeNull();
  });

  test.each([
    ['Il n’y en a pas.', 'They say it’s suitable'],
    ['Il y en a.', 'Unsuitable'],
    ['Je ne sais pas.', 'Not known'],
  ])('the reply "%s" is marked "%s" in words', async (responseTarget, expectedLabel) => {
    await launchApp({ settings });
    await openScenario('Café');
    await pressControl('Show: Are there peanuts?');
    await pressControl(responseTarget, 'radio');
    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});
