import { Linking, Platform } from 'react-native';

import { links } from '../links';

const system = jest.mocked(Linking);

it('hands the number to the dialler', async () => {
  await links.dial('+97761520067');
  expect(system.openURL).toHaveBeenLastCalledWith('tel:+97761520067');
});

it('fails where there is no dialler', async () => {
  system.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  system.canOpenURL.mockResolvedValue(false);
  await expect(links.dial('100')).rejects.toThrow('Unable to open URL');
});

it("takes a dialler's refusal for Cancel only on iOS", async () => {
  system.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  system.canOpenURL.mockResolvedValue(true);
  const [{ status }] = await Promise.allSettled([links.dial('100')]);
  expect(status).toBe(Platform.OS === 'ios' ? 'fulfilled' : 'rejected');
});

it("opens a place in the system's own maps, with its name kept as text", async () => {
  await links.openDeviceMaps([84, 28.2], 'A&E (north)');
  expect(system.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=28.200000,84.000000&q=A%26E%20%28north%29',
      android: 'geo:28.200000,84.000000?q=28.200000,84.000000(A%26E%20%28north%29)',
    })
  );
});
