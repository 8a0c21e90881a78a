import {
  configure,
  render,
  waitFor,
  userEvent,
} from '@testing-library/react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {App} from '../../App';

const FRAME = {x: 0, y: 0, width: 390, height: 844};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

configure({asyncUtilTimeout: 15000});

/** Renders the whole app on `phone` and waits for its first screen. Returns the simulated user. */
export async function renderApp(phone) {
  // Jest has no native view to measure the safe area, so the provider inherits these values.
  render(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <App adapters={phone.adapters} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  await waitFor(() =>
    expect(phone.device.getState().isSplashVisible).toBe(false),
  );
  return userEvent.setup();
}
