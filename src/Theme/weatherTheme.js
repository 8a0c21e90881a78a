const SKY_ICONS = {
  clear: {day: 'sunny-outline', night: 'moon-outline'},
  mostlyClear: {day: 'sunny-outline', night: 'moon-outline'},
  partlyCloudy: {day: 'partly-sunny-outline', night: 'cloudy-night-outline'},
  overcast: {day: 'cloudy-outline'},
  fog: {day: 'mdi:weather-fog'},
  drizzle: {day: 'rainy-outline'},
  rain: {day: 'rainy-outline'},
  showers: {day: 'rainy-outline'},
  snow: {day: 'snow-outline'},
  thunderstorm: {day: 'thunderstorm-outline'},
  unknown: {day: 'thermometer-outline'},
};

export function getSkyIcon(sky, isDay) {
  const {day, night = day} = SKY_ICONS[sky];
  return isDay ? day : night;
}

/** True for the skies whose icon shows the sun or the moon. */
export function isFairSky(sky) {
  return 'night' in SKY_ICONS[sky];
}

/** Calm is not green, which would read as "safe to swim". */
export const SEA_STATE_TONES = {
  calm: 'info',
  moderate: 'warning',
  rough: 'danger',
};

/** The Thai scale's blue, green, yellow, orange and red, as colour names of the theme. */
export const AIR_QUALITY_COLORS = {
  very_good: 'stay',
  good: 'success',
  moderate: 'temple',
  unhealthy: 'viewpoint',
  very_unhealthy: 'danger',
};

const FLAG_RED = '#D62B1F';
const FLAG_YELLOW = '#F7C820';

/** The upper and lower half of each beach flag, the same in both themes. */
export const FLAG_COLORS = {
  red: [FLAG_RED, FLAG_RED],
  yellow: [FLAG_YELLOW, FLAG_YELLOW],
  redYellow: [FLAG_RED, FLAG_YELLOW],
};

/** RainViewer's colour scheme 2, from light to heavy rain. */
export const RADAR_COLORS = ['#88DDEE', '#0077AA', '#FFEE00', '#FF4400'];
