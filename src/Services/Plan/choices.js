/** What a member chooses before a plan is generated. */
import uuid from 'react-native-uuid';
import {getWeekday} from '../localTime';
import {buildTripDates} from './tripDates';

export const BUDGETS = ['low', 'mid', 'high'];
export const PACES = ['relaxed', 'normal', 'packed'];
export const DIETS = ['vegetarian', 'vegan', 'halal'];
export const MAX_ITINERARY_COUNT = 20;
export const MAX_REQUIRED_PLACE_COUNT = 10;
export const MAX_TITLE_LENGTH = 60;

/** The first category of each interest gives its icon. */
export const CATEGORIES_BY_INTEREST = {
  beaches: ['beach'],
  food: ['restaurant'],
  temples: ['temple'],
  viewpoints: ['viewpoint'],
  markets: ['market'],
  islands: ['island'],
  nature: ['nature'],
  culture: ['museum', 'attraction'],
  activities: ['activity'],
  cafes: ['cafe'],
  nightlife: ['bar', 'nightlife'],
  spas: ['spa'],
};

const CUISINES_BY_DIET = {
  vegetarian: ['vegetarian', 'vegan'],
  vegan: ['vegan'],
  halal: ['halal'],
};
const DEFAULT_DAY_COUNT = 3;
const SATURDAY = 5;

export function buildDefaultChoices(today) {
  return {
    ...buildTripDates(today + 1, DEFAULT_DAY_COUNT),
    budget: 'mid',
    interests: [],
    pace: 'normal',
    stayAreaId: null,
    diet: null,
    hasChildren: false,
    requiredPlaceIds: [],
  };
}

/** Returns `{id, category, choices}`, whose `choices` override the defaults. */
export function listStarterIdeas(today) {
  const nextSaturday = today + ((SATURDAY - getWeekday(today) + 7) % 7);
  return [
    {
      id: 'firstVisit',
      category: 'beach',
      choices: {interests: ['beaches', 'temples', 'viewpoints', 'culture']},
    },
    {
      id: 'foodWeekend',
      category: 'restaurant',
      choices: {
        ...buildTripDates(nextSaturday, 2),
        interests: ['food', 'markets', 'cafes'],
      },
    },
    {
      id: 'family',
      category: 'activity',
      choices: {
        ...buildTripDates(today + 1, 5),
        interests: ['beaches', 'nature', 'activities'],
        pace: 'relaxed',
        hasChildren: true,
      },
    },
  ];
}

/** Returns the record that asks the server for a plan. `choices` may be an earlier itinerary. */
export function buildGenerationRequest(choices, regionId) {
  return {
    id: uuid.v4(),
    regionId,
    title: null,
    offline: false,
    ...choices,
    status: 'generating',
    generationId: uuid.v4(),
    failureCode: null,
    omissionCauses: {},
    days: [],
  };
}

export function findInterest(place, interests) {
  return interests.find(interest =>
    CATEGORIES_BY_INTEREST[interest].includes(place.category),
  );
}

export function matchesDiet(place, diet) {
  return CUISINES_BY_DIET[diet].some(cuisine =>
    place.cuisines?.includes(cuisine),
  );
}

/** Returns 'noInterest', 'nightlifeWithChildren' or null. */
export function findInterestsError({interests, hasChildren}) {
  if (interests.length === 0) {
    return 'noInterest';
  }
  return hasChildren && interests.includes('nightlife')
    ? 'nightlifeWithChildren'
    : null;
}
