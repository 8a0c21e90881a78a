import {pick} from '@react-native-documents/picker';

import {documentPicker} from '../../src/Adapters/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
}));

test('picked file is uploaded from its own URI', async () => {
  pick.mockResolvedValue([
    {uri: 'content://files/1', name: 'ridge.gpx', size: 900},
  ]);

  expect(await documentPicker.pickFile()).toMatchObject({
    name: 'ridge.gpx',
    byteCount: 900,
    uploadPart: {uri: 'content://files/1'},
  });
});

test('cancelling resolves with null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile()).toBeNull();
});
