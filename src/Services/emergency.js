/** Ships in the app, because it is needed before any catalog has loaded. */
import {sortByDistance} from './distance';

/** Five decimal places locate a person to about a metre. */
const COORDINATE_DIGITS = 5;

export const AMBULANCE_NUMBER = '1669';
export const OTHER_EMERGENCY_NUMBERS = [
  {key: 'police', number: '191', icon: 'shield-outline'},
  {key: 'touristPolice', number: '1155', icon: 'language-outline'},
  {key: 'fire', number: '199', icon: 'flame-outline'},
  {key: 'disaster', number: '1784', icon: 'warning-outline'},
];

export const EMERGENCY_PHRASE_KEYS = [
  'ambulance',
  'hospital',
  'accident',
  'drowning',
  'breathing',
  'allergy',
  'police',
  'lost',
];

/** General hospitals with an emergency department. Positions © OpenStreetMap contributors. */
const PHUKET_HOSPITALS = [
  {
    name: 'Vachira Phuket Hospital',
    nameTh: 'โรงพยาบาลวชิระภูเก็ต',
    sector: 'public',
    lat: 7.89743,
    lng: 98.38301,
  },
  {
    name: 'Bangkok Hospital Phuket',
    nameTh: 'โรงพยาบาลกรุงเทพภูเก็ต',
    sector: 'private',
    lat: 7.90407,
    lng: 98.37613,
  },
  {
    name: 'Patong Hospital',
    nameTh: 'โรงพยาบาลป่าตอง',
    sector: 'public',
    lat: 7.89588,
    lng: 98.30144,
  },
  {
    name: 'Chalong Hospital',
    nameTh: 'โรงพยาบาลฉลอง',
    sector: 'public',
    lat: 7.82444,
    lng: 98.34113,
  },
  {
    name: 'Thalang Hospital',
    nameTh: 'โรงพยาบาลถลาง',
    sector: 'public',
    lat: 8.02379,
    lng: 98.339,
  },
  {
    name: 'Bangkok Hospital Siriroj',
    nameTh: 'โรงพยาบาลกรุงเทพสิริโรจน์',
    sector: 'private',
    lat: 7.89784,
    lng: 98.36735,
  },
  {
    name: 'Mission Hospital Phuket',
    nameTh: 'โรงพยาบาลมิชชั่นภูเก็ต',
    sector: 'private',
    lat: 7.90653,
    lng: 98.39099,
  },
];

const HOSPITALS_BY_REGION_ID = {phuket: PHUKET_HOSPITALS};

/** Returns the region's hospitals, nearest first when `position` is known. */
export function listHospitals(regionId, position) {
  const hospitals = HOSPITALS_BY_REGION_ID[regionId] ?? [];
  return position ? sortByDistance(hospitals, position) : hospitals;
}

export function formatCoordinates({lat, lng}) {
  return `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;
}
