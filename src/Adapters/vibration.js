import {Vibration} from 'react-native';

const DURATION_MS = 800;

export const vibration = {vibrate: () => Vibration.vibrate(DURATION_MS)};
