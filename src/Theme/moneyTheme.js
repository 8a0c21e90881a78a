/** Colour name and icon of each expense category, in menu order. */
export const EXPENSE_THEMES = {
  food: {color: 'food', icon: 'mdi:noodles'},
  transport: {color: 'beach', icon: 'car-outline'},
  stay: {color: 'stay', icon: 'mdi:bed-outline'},
  activities: {color: 'spa', icon: 'mdi:kayaking'},
  shopping: {color: 'temple', icon: 'mdi:shopping-outline'},
  other: {color: 'textSecondary', icon: 'receipt-outline'},
};

/** Colour name and icon of each category of the price guide, in menu order. */
export const PRICE_THEMES = {
  food: EXPENSE_THEMES.food,
  drink: {color: 'cafe', icon: 'mdi:coffee-outline'},
  transport: EXPENSE_THEMES.transport,
  boat: {color: 'stay', icon: 'mdi:ferry'},
  beach: {color: 'dayPass', icon: 'mdi:beach'},
  wellness: {color: 'spa', icon: 'mdi:spa-outline'},
  service: {color: 'temple', icon: 'card-outline'},
};

export const BUDGET_STATUS_BADGES = {
  within: {tone: 'success'},
  low: {tone: 'warning'},
  over: {tone: 'danger', icon: 'alert-circle-outline'},
};
