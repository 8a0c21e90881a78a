import barDusk from './bar-dusk.webp';
import barSunset from './bar-sunset.webp';
import beachDusk from './beach-dusk.webp';
import beachMidday from './beach-midday.webp';
import beachMorning from './beach-morning.webp';
import beachSunset from './beach-sunset.webp';
import cafeDusk from './cafe-dusk.webp';
import cafeMidday from './cafe-midday.webp';
import cafeMorning from './cafe-morning.webp';
import cafeSunset from './cafe-sunset.webp';
import heroDusk from './hero-dusk.webp';
import heroMidday from './hero-midday.webp';
import heroMorning from './hero-morning.webp';
import heroSunset from './hero-sunset.webp';
import hotelDusk from './hotel-dusk.webp';
import hotelMidday from './hotel-midday.webp';
import hotelMorning from './hotel-morning.webp';
import hotelSunset from './hotel-sunset.webp';
import islandDusk from './island-dusk.webp';
import islandMidday from './island-midday.webp';
import islandMorning from './island-morning.webp';
import islandSunset from './island-sunset.webp';
import jungleTrailDusk from './jungle-trail-dusk.webp';
import jungleTrailMidday from './jungle-trail-midday.webp';
import jungleTrailMorning from './jungle-trail-morning.webp';
import jungleTrailSunset from './jungle-trail-sunset.webp';
import nightMarketDusk from './night-market-dusk.webp';
import nightMarketSunset from './night-market-sunset.webp';
import oldTownDusk from './old-town-dusk.webp';
import oldTownMidday from './old-town-midday.webp';
import oldTownMorning from './old-town-morning.webp';
import oldTownSunset from './old-town-sunset.webp';
import poolDusk from './pool-dusk.webp';
import poolMidday from './pool-midday.webp';
import poolMorning from './pool-morning.webp';
import poolSunset from './pool-sunset.webp';
import seafoodDusk from './seafood-dusk.webp';
import seafoodMidday from './seafood-midday.webp';
import seafoodMorning from './seafood-morning.webp';
import seafoodSunset from './seafood-sunset.webp';
import spaDusk from './spa-dusk.webp';
import spaMidday from './spa-midday.webp';
import spaMorning from './spa-morning.webp';
import spaSunset from './spa-sunset.webp';
import templeDusk from './temple-dusk.webp';
import templeMidday from './temple-midday.webp';
import templeMorning from './temple-morning.webp';
import templeSunset from './temple-sunset.webp';
import thaiFoodDusk from './thai-food-dusk.webp';
import thaiFoodMidday from './thai-food-midday.webp';
import thaiFoodMorning from './thai-food-morning.webp';
import thaiFoodSunset from './thai-food-sunset.webp';
import viewpointDusk from './viewpoint-dusk.webp';
import viewpointMidday from './viewpoint-midday.webp';
import viewpointMorning from './viewpoint-morning.webp';
import viewpointSunset from './viewpoint-sunset.webp';
import waterfallDusk from './waterfall-dusk.webp';
import waterfallMidday from './waterfall-midday.webp';
import waterfallMorning from './waterfall-morning.webp';
import waterfallSunset from './waterfall-sunset.webp';

/** Image per scene and palette. Night scenes have only the two dark palettes. */
export const ILLUSTRATIONS = {
  bar: {sunset: barSunset, dusk: barDusk},
  beach: {
    morning: beachMorning,
    midday: beachMidday,
    sunset: beachSunset,
    dusk: beachDusk,
  },
  cafe: {
    morning: cafeMorning,
    midday: cafeMidday,
    sunset: cafeSunset,
    dusk: cafeDusk,
  },
  hero: {
    morning: heroMorning,
    midday: heroMidday,
    sunset: heroSunset,
    dusk: heroDusk,
  },
  hotel: {
    morning: hotelMorning,
    midday: hotelMidday,
    sunset: hotelSunset,
    dusk: hotelDusk,
  },
  island: {
    morning: islandMorning,
    midday: islandMidday,
    sunset: islandSunset,
    dusk: islandDusk,
  },
  jungle_trail: {
    morning: jungleTrailMorning,
    midday: jungleTrailMidday,
    sunset: jungleTrailSunset,
    dusk: jungleTrailDusk,
  },
  night_market: {sunset: nightMarketSunset, dusk: nightMarketDusk},
  old_town: {
    morning: oldTownMorning,
    midday: oldTownMidday,
    sunset: oldTownSunset,
    dusk: oldTownDusk,
  },
  pool: {
    morning: poolMorning,
    midday: poolMidday,
    sunset: poolSunset,
    dusk: poolDusk,
  },
  seafood: {
    morning: seafoodMorning,
    midday: seafoodMidday,
    sunset: seafoodSunset,
    dusk: seafoodDusk,
  },
  spa: {
    morning: spaMorning,
    midday: spaMidday,
    sunset: spaSunset,
    dusk: spaDusk,
  },
  temple: {
    morning: templeMorning,
    midday: templeMidday,
    sunset: templeSunset,
    dusk: templeDusk,
  },
  thai_food: {
    morning: thaiFoodMorning,
    midday: thaiFoodMidday,
    sunset: thaiFoodSunset,
    dusk: thaiFoodDusk,
  },
  viewpoint: {
    morning: viewpointMorning,
    midday: viewpointMidday,
    sunset: viewpointSunset,
    dusk: viewpointDusk,
  },
  waterfall: {
    morning: waterfallMorning,
    midday: waterfallMidday,
    sunset: waterfallSunset,
    dusk: waterfallDusk,
  },
};
