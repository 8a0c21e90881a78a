import {Linking} from 'react-native';
import {linking} from '../../src/Adapters/linking';

beforeEach(() =>
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL')),
);

test('declining iOS’s confirmation to call is no failure', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(linking.openUrl('tel:1155')).resolves.toBeUndefined();
});

test('call rejects on a device that cannot dial', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(linking.openUrl('tel:1155')).rejects.toThrow('Unable to open');
});
