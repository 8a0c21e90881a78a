import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquire() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
