// Baht per dish at each price level, as docs/planner.md defines them; level 4 has no ceiling.
const DISH_PRICES_THB = {
  1: [0, 150],
  2: [150, 350],
  3: [350, 800],
  4: [800, 800],
};
const OPEN_ENDED_PRICE_LEVEL = 4;

function findPriceRange({place, stop}) {
  const isEating =
    place?.kind === 'eat' || stop.slot === 'lunch' || stop.slot === 'dinner';
  if (isEating) {
    return DISH_PRICES_THB[place?.priceLevel];
  }
  const feeThb = place?.foreignerFeeThb;
  return feeThb === undefined ? undefined : [feeThb, feeThb];
}

/** Sums one person's entry fees and one dish per eatery. Unpriced stops are counted, not guessed. */
export function estimateCost(entries) {
  const ranges = entries.map(findPriceRange).filter(Boolean);
  return {
    lowThb: ranges.reduce((sum, [low]) => sum + low, 0),
    highThb: ranges.reduce((sum, [, high]) => sum + high, 0),
    isOpenEnded: ranges.includes(DISH_PRICES_THB[OPEN_ENDED_PRICE_LEVEL]),
    pricedCount: ranges.length,
    unpricedCount: entries.length - ranges.length,
  };
}
