export const ACTIVITY_ICONS = {
  hike: 'mdi:hiking',
  run: 'mdi:run-fast',
  mtb: 'mdi:bike',
  enduro: 'mdi:motorbike',
  offroad: 'mdi:car-estate',
};

export const DIFFICULTY_THEMES = {
  easy: {tone: 'success', icon: 'mdi:signal-cellular-1'},
  moderate: {tone: 'warning', icon: 'mdi:signal-cellular-2'},
  hard: {tone: 'danger', icon: 'mdi:signal-cellular-3'},
  expert: {tone: 'danger', icon: 'mdi:alert-outline'},
};

export const TURN_ICONS = {
  bearLeft: 'mdi:arrow-top-left',
  bearRight: 'mdi:arrow-top-right',
  turnLeft: 'mdi:arrow-left-top',
  turnRight: 'mdi:arrow-right-top',
  sharpLeft: 'mdi:arrow-bottom-left',
  sharpRight: 'mdi:arrow-bottom-right',
  turnAround: 'mdi:arrow-u-down-left',
  finish: 'mdi:flag-checkered',
};
