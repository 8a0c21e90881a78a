import EncryptedStorage from 'react-native-encrypted-storage';

export const secureStorage = {
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
};
