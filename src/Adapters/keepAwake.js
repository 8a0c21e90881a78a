import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The native flag has no count, so one screen's release would otherwise end another's hold.
let holderCount = 0;

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquire() {
    holderCount += 1;
    activateKeepAwake();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
