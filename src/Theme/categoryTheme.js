/** Colour name, icon and default illustration of each place category, in menu order. */
export const CATEGORY_THEMES = {
  beach: {color: 'beach', icon: 'mdi:beach', scene: 'beach'},
  restaurant: {color: 'food', icon: 'mdi:noodles', scene: 'thai_food'},
  cafe: {color: 'cafe', icon: 'mdi:coffee-outline', scene: 'cafe'},
  viewpoint: {color: 'viewpoint', icon: 'mdi:binoculars', scene: 'viewpoint'},
  temple: {
    color: 'temple',
    icon: 'mdi:temple-buddhist-outline',
    scene: 'temple',
  },
  market: {
    color: 'market',
    icon: 'mdi:storefront-outline',
    scene: 'night_market',
  },
  island: {color: 'beach', icon: 'mdi:island', scene: 'island'},
  nature: {
    color: 'trail',
    icon: 'mdi:pine-tree-variant-outline',
    scene: 'jungle_trail',
  },
  attraction: {
    color: 'viewpoint',
    icon: 'mdi:camera-outline',
    scene: 'old_town',
  },
  museum: {color: 'temple', icon: 'mdi:bank-outline', scene: 'old_town'},
  activity: {color: 'trail', icon: 'mdi:kayaking', scene: 'jungle_trail'},
  beach_club: {color: 'dayPass', icon: 'mdi:pool', scene: 'pool'},
  bar: {color: 'nightlife', icon: 'mdi:glass-cocktail', scene: 'bar'},
  nightlife: {color: 'nightlife', icon: 'mdi:music-note-outline', scene: 'bar'},
  spa: {color: 'spa', icon: 'mdi:spa-outline', scene: 'spa'},
  hotel: {color: 'stay', icon: 'mdi:bed-outline', scene: 'hotel'},
  shop: {color: 'market', icon: 'mdi:shopping-outline', scene: 'old_town'},
  health: {color: 'event', icon: 'mdi:medical-bag', scene: 'spa'},
  transport: {color: 'stay', icon: 'mdi:ferry', scene: 'island'},
  service: {color: 'stay', icon: 'mdi:information-outline', scene: 'old_town'},
};
