import {ROUTES} from '../../Services/routeNames';

/** The tools that the More tab shows as tiles. */
export const FEATURED_TOOLS = [
  {
    route: ROUTES.TRANSLATE,
    titleKey: 'translator.title',
    icon: 'language-outline',
    color: 'primary',
  },
  {
    route: ROUTES.WEATHER,
    titleKey: 'weather.shortTitle',
    icon: 'partly-sunny-outline',
    color: 'viewpoint',
  },
  {
    route: ROUTES.CONVERTER,
    titleKey: 'converter.title',
    icon: 'swap-horizontal',
    color: 'dayPass',
  },
  {
    route: ROUTES.LESSONS,
    titleKey: 'lessons.title',
    icon: 'school-outline',
    color: 'nightlife',
  },
  {
    route: ROUTES.TRAILS,
    titleKey: 'trails.title',
    icon: 'trail-sign-outline',
    color: 'trail',
  },
  {
    route: ROUTES.RECORDER,
    titleKey: 'recorder.title',
    icon: 'radio-button-on',
    color: 'event',
  },
];

/** The other tools, which it shows as rows under a heading. */
export const TOOL_GROUPS = [
  {
    titleKey: 'more.essentials',
    tools: [
      {
        route: ROUTES.EMERGENCY,
        titleKey: 'emergency.title',
        icon: 'medkit-outline',
        color: 'danger',
      },
      {
        route: ROUTES.PHRASEBOOK,
        titleKey: 'phrasebook.title',
        icon: 'book-outline',
      },
      {route: ROUTES.BUDGETS, titleKey: 'budget.title', icon: 'wallet-outline'},
      {
        route: ROUTES.PRICE_GUIDE,
        titleKey: 'prices.title',
        icon: 'pricetags-outline',
      },
    ],
  },
  {
    titleKey: 'more.outAndAbout',
    tools: [
      {
        route: ROUTES.EVENTS,
        titleKey: 'events.title',
        icon: 'calendar-outline',
      },
      {
        route: ROUTES.DAY_PASSES,
        titleKey: 'dayPasses.title',
        icon: 'ticket-outline',
      },
      {route: ROUTES.BUSES, titleKey: 'buses.title', icon: 'bus-outline'},
      {route: ROUTES.CAMS, titleKey: 'cams.title', icon: 'videocam-outline'},
    ],
  },
];
