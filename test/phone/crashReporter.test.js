import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { phone } from './nativeModules';

const { BugsnagReactNative } = NativeModules;

// As on a phone. Without it, Bugsnag assumes a remote debugger.
global.RN$Bridgeless = true;

/** Bugsnag starts once per module registry, so each test loads its own copy. */
function startCrashReporter() {
  const reactNative = require('react-native');
  let crashReporter;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    crashReporter = require('@data/device/crashReporter').startCrashReporter();
  });
  return crashReporter;
}

async function getReport(error) {
  phone.config.BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';
  startCrashReporter().reportError(error);
  await waitFor(() => expect(BugsnagReactNative.dispatch).toHaveBeenCalled());
  return BugsnagReactNative.dispatch.mock.calls[0][0];
}

test('does not start Bugsnag without a key', () => {
  startCrashReporter();

  expect(BugsnagReactNative.configure).not.toHaveBeenCalled();
});

test('attaches the app version', async () => {
  const report = await getReport(new Error('Failure'));

  expect(report.metadata.release).toEqual({ version: '1.2.3', buildNumber: '45' });
});

test("keeps the message of the engine's errors", async () => {
  const report = await getReport(new TypeError('undefined is not a function'));

  expect(report.errors[0].errorMessage).toBe('undefined is not a function');
});

test.each([
  ['a message', new Error('Rejected fan@example.com')],
  ['a cause', new Error('Rejected', { cause: { email: 'fan@example.com' } })],
  ['a thrown object', { email: 'fan@example.com' }],
])('removes user content from %s', async (_description, error) => {
  const report = await getReport(error);

  expect(JSON.stringify(report)).not.toContain('fan@example.com');
});
