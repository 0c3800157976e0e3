import { dependencies } from '../../../react-native.config';
import { installPhoneHarness, launchAdapters } from '../../../test/native/phoneHarness';

installPhoneHarness();

test('iOS imports no library that is excluded from its build', () => {
  for (const packageName of Object.keys(dependencies)) {
    jest.doMock(packageName, () => {
      throw new Error(`Package "${packageName}" is not linked.`);
    });
  }

  expect(launchAdapters('ios').platform).toMatchObject({
    backgroundCapture: 'never',
    sessionNotifier: null,
    ringer: null,
    tonePlayer: null,
  });
  expect(() => launchAdapters('android')).toThrow('is not linked');
});
