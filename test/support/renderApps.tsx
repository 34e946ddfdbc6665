import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { TEST_PIN } from '../../dev/logins/signIn';
import { App } from '../../src/App';
import type { FakeServices } from '../fakes/services';

type Name = string | RegExp;

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox)$/;

function createAppDriver(services: FakeServices, index: number) {
  const queries = within(screen.getByTestId(`phone-${index}`));
  const findControl = (name: Name) =>
    queries.findByRole(PRESSABLE_ROLES, { name, disabled: false });
  const driver = {
    ...queries,
    tapCount: 0,
    /** Waits for the enabled control with the accessible `name` and presses it. */
    async pressControl(name: Name) {
      const control = await findControl(name);
      driver.tapCount++;
      await act(async () => void fireEvent.press(control));
    },
    async fillField(label: Name, text: string) {
      const field = await queries.findByLabelText(label);
      await act(async () => void fireEvent.changeText(field, text));
    },
    async enterPin(pin = TEST_PIN) {
      for (const digit of pin) await driver.pressControl(digit);
    },
    async slideControl(name: Name) {
      const control = await findControl(name);
      await act(async () => void fireEvent(control, 'accessibilityAction'));
    },
    async scanCode(text: string) {
      await waitFor(() => expect(services.camera.isScanning()).toBe(true));
      await act(async () => services.camera.scanCode(text));
    },
    setOnline: (isOnline: boolean) => act(async () => services.network.setOnline(isOnline)),
  };
  return driver;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/**
 * Starts the real app on each device. Call it once a test, because presses on an earlier tree are
 * ignored; to restart the apps, call `screen.unmount()` first.
 */
export async function renderApps<Devices extends { services: FakeServices }[]>(
  ...devices: Devices
) {
  // Sync runs in real time against a real server, so most updates happen outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <View>
      {devices.map(({ services }, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App services={services} />
        </View>
      ))}
    </View>,
  );
  await act(async () => undefined);
  const drivers = devices.map(({ services }, index) => createAppDriver(services, index));
  return drivers as { [Index in keyof Devices]: AppDriver };
}
