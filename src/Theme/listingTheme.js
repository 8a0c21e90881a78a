import {pickIllustration} from './illustrations';

/** Icon and default illustration of each event category, in menu order. */
export const EVENT_THEMES = {
  market: {icon: 'mdi:storefront-outline', scene: 'night_market'},
  festival: {icon: 'mdi:calendar-star', scene: 'old_town'},
  party: {icon: 'mdi:music-note-outline', scene: 'bar'},
  religious_day: {icon: 'mdi:temple-buddhist-outline', scene: 'temple'},
  sport: {icon: 'mdi:run', scene: 'viewpoint'},
};

export const DAY_PASS_THEMES = {
  beach_club: {icon: 'mdi:beach', scene: 'beach'},
  pool: {icon: 'mdi:pool', scene: 'pool'},
  spa: {icon: 'mdi:spa-outline', scene: 'spa'},
  water_park: {icon: 'mdi:waves', scene: 'pool'},
};

export function pickEventIllustration(event, previous) {
  const scene = event.scene ?? EVENT_THEMES[event.category].scene;
  return pickIllustration(scene, event.id, previous);
}

export function pickDayPassIllustration(dayPass) {
  return pickIllustration(DAY_PASS_THEMES[dayPass.category].scene, dayPass.id);
}

/** For guides, videos and cams, whose editor chooses the scene. */
export function pickSceneIllustration({scene, id}) {
  return pickIllustration(scene, id);
}
