import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../appDriver';

test('a long query wraps within its card, on a limited number of lines', async () => {
  await launchApp();
  await pressControl('Search');
  fireEvent.changeText(await screen.findByLabelText('Search French'), 'q'.repeat(100));
  const title = await screen.findByRole('heading', { name: /q{100}/ });
  expect(title).toHaveStyle({ alignSelf: 'stretch' });
  expect(title).toHaveProp('numberOfLines', 4);
});
