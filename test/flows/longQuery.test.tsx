import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../appDriver';

test('a long query is not repeated in the card that it would overflow', async () => {
  await launchApp();
  await pressControl('Search');
  fireEvent.changeText(await screen.findByLabelText('Search French'), '%'.repeat(100));
  await screen.findByText('Nothing found');
  expect(screen.queryByText(/%{20}/)).toBeNull();
});
