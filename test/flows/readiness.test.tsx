import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressControl, renderApp, setAppState } from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';
import { FLORE } from '../fixtures/packs';

const ONE_STEP_TITLE = 'Ready to travel? 1 step left';

describe('Ready to travel', () => {
  test('has a step left for a chosen language that failed, until Retry succeeds', async () => {
    const phone = await createFakePhone();
    phone.server.transformBody = body => (body.includes('"code":"ja"') ? '' : body);
    renderApp(phone);
    await pressControl(/^Japanese/, 'checkbox');
    await pressControl(/^French/, 'checkbox');
    await pressControl(/^Download 2 languages/);
    await pressControl('Allow');
    expect(await screen.findByText(ONE_STEP_TITLE)).toBeVisible();

    phone.server.transformBody = body => body;
    await pressControl('Retry: Japanese phrases');
    expect(await screen.findByText('Ready to travel')).toBeVisible();
  });

  test('is not claimed during a download', async () => {
    await launchApp({}, ({ server }) => (server.isStalling = true));
    await openTab('Settings');
    await pressControl('Download Italian');
    expect(screen.getByText('Getting ready…')).toBeVisible();
  });

  test.each([
    ['off', { status: 'locationOff' }, 'Turn on: Location', 'openLocationSettings'],
    [
      'approximate',
      { status: 'located', position: { ...FLORE, accuracyM: 2000 } },
      'Fix: Location',
      'openPermissionSettings',
    ],
  ])('has a step left while location is %s', async (_, result, actionName, methodName) => {
    const phone = await launchApp({}, phone => phone.setPositionResult(result));
    await openTab('Settings');
    await screen.findByText(ONE_STEP_TITLE);
    await pressControl(actionName);
    expect(phone.services.locationProvider[methodName]).toHaveBeenCalled();

    phone.moveTo(FLORE);
    await setAppState('active');
    expect(await screen.findByText('Ready to travel')).toBeVisible();
  });
});
