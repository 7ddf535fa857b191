import { impactAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

test('plays a light impact', () => {
  haptics.playImpact();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('handles the rejection of a device that cannot vibrate', () => {
  const rejection = Promise.reject(new Error('unavailable'));
  const handleRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);
  haptics.playImpact();
  expect(handleRejection).toHaveBeenCalledTimes(1);
});
