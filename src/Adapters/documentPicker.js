import {errorCodes, pick} from '@react-native-documents/picker';

export const documentPicker = {
  /**
   * Resolves with `{name, byteCount, uploadPart}`, or null when the user cancels. Every type is
   * offered, because file providers label GPX inconsistently.
   */
  async pickFile() {
    try {
      const [{uri, name, size}] = await pick({mode: 'import'});
      return {
        name: name ?? 'GPX',
        byteCount: size,
        uploadPart: {uri, name: 'upload', type: 'application/octet-stream'},
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
