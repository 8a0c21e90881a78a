import {BusesScreen} from '../Screens/Buses/BusesScreen';
import {BusLineScreen} from '../Screens/Buses/BusLineScreen';
import {CommunityScreen} from '../Screens/Community/CommunityScreen';
import {GuideScreen} from '../Screens/Community/GuideScreen';
import {VideoPlayerScreen} from '../Screens/Community/VideoPlayerScreen';
import {DayPassDetailScreen} from '../Screens/DayPasses/DayPassDetailScreen';
import {DayPassesScreen} from '../Screens/DayPasses/DayPassesScreen';
import {EmergencyScreen} from '../Screens/Emergency/EmergencyScreen';
import {EventDetailScreen} from '../Screens/Events/EventDetailScreen';
import {EventsScreen} from '../Screens/Events/EventsScreen';
import {AreasScreen} from '../Screens/Explore/AreasScreen';
import {ExploreScreen} from '../Screens/Explore/ExploreScreen';
import {SearchScreen} from '../Screens/Explore/SearchScreen';
import {SuggestionsScreen} from '../Screens/Explore/SuggestionsScreen';
import {ConversationScreen} from '../Screens/Language/ConversationScreen';
import {LessonScreen} from '../Screens/Language/LessonScreen';
import {LessonsScreen} from '../Screens/Language/LessonsScreen';
import {PhrasebookScreen} from '../Screens/Language/PhrasebookScreen';
import {PhraseCardScreen} from '../Screens/Language/PhraseCardScreen';
import {TranslateScreen} from '../Screens/Language/TranslateScreen';
import {LocationMapScreen} from '../Screens/Map/LocationMapScreen';
import {MapScreen} from '../Screens/Map/MapScreen';
import {OfflinePacksScreen} from '../Screens/Map/OfflinePacksScreen';
import {WalkingRouteScreen} from '../Screens/Map/WalkingRouteScreen';
import {ChatScreen} from '../Screens/Messages/ChatScreen';
import {ChatsScreen} from '../Screens/Messages/ChatsScreen';
import {FriendsScreen} from '../Screens/Messages/FriendsScreen';
import {MemberScreen} from '../Screens/Messages/MemberScreen';
import {NotificationsScreen} from '../Screens/Messages/NotificationsScreen';
import {BudgetScreen} from '../Screens/Money/BudgetScreen';
import {BudgetFormScreen} from '../Screens/Money/BudgetFormScreen';
import {BudgetsScreen} from '../Screens/Money/BudgetsScreen';
import {ConverterScreen} from '../Screens/Money/ConverterScreen';
import {ExpenseFormScreen} from '../Screens/Money/ExpenseFormScreen';
import {PriceGuideScreen} from '../Screens/Money/PriceGuideScreen';
import {AttributionsScreen} from '../Screens/More/AttributionsScreen';
import {EditProfileScreen} from '../Screens/More/EditProfileScreen';
import {FavouritesScreen} from '../Screens/More/FavouritesScreen';
import {MoreScreen} from '../Screens/More/MoreScreen';
import {DriverCardScreen} from '../Screens/Places/DriverCardScreen';
import {PhotoViewerScreen} from '../Screens/Places/PhotoViewerScreen';
import {PlaceDetailScreen} from '../Screens/Places/PlaceDetailScreen';
import {PlaceListScreen} from '../Screens/Places/PlaceListScreen';
import {DayMapScreen} from '../Screens/Plan/DayMapScreen';
import {EditStopScreen} from '../Screens/Plan/EditStopScreen';
import {EditTripScreen} from '../Screens/Plan/EditTripScreen';
import {ItineraryScreen} from '../Screens/Plan/ItineraryScreen';
import {PlanScreen} from '../Screens/Plan/PlanScreen';
import {StopSearchScreen} from '../Screens/Plan/StopSearchScreen';
import {TripFormScreen} from '../Screens/Plan/TripFormScreen';
import {AnswerFormScreen} from '../Screens/Questions/AnswerFormScreen';
import {QuestionFormScreen} from '../Screens/Questions/QuestionFormScreen';
import {QuestionScreen} from '../Screens/Questions/QuestionScreen';
import {ReviewFormScreen} from '../Screens/Reviews/ReviewFormScreen';
import {ReviewsScreen} from '../Screens/Reviews/ReviewsScreen';
import {EditRideScreen} from '../Screens/Rides/EditRideScreen';
import {ImportedRouteScreen} from '../Screens/Rides/ImportedRouteScreen';
import {RecorderScreen} from '../Screens/Rides/RecorderScreen';
import {RideDetailScreen} from '../Screens/Rides/RideDetailScreen';
import {RidesScreen} from '../Screens/Rides/RidesScreen';
import {SaveRideScreen} from '../Screens/Rides/SaveRideScreen';
import {NavigationScreen} from '../Screens/Trails/NavigationScreen';
import {TrailDetailScreen} from '../Screens/Trails/TrailDetailScreen';
import {TrailsScreen} from '../Screens/Trails/TrailsScreen';
import {TrailTipScreen} from '../Screens/Trails/TrailTipScreen';
import {CamPlayerScreen} from '../Screens/Weather/CamPlayerScreen';
import {CamsScreen} from '../Screens/Weather/CamsScreen';
import {RadarScreen} from '../Screens/Weather/RadarScreen';
import {WeatherScreen} from '../Screens/Weather/WeatherScreen';
import {ROUTES} from '../Services/routeNames';

// Native modal presentation would cover the sheets and the toast, so these slide up as cards.
const SLIDE_UP = {animation: 'slide_from_bottom'};
// Panning the map must not end the guidance.
const NO_BACK_SWIPE = {gestureEnabled: false};

/** The first screen of each tab. `icon` is the filled Ionicons name. */
export const TABS = [
  {
    name: ROUTES.EXPLORE,
    component: ExploreScreen,
    titleKey: 'tabs.explore',
    icon: 'compass',
  },
  {name: ROUTES.MAP, component: MapScreen, titleKey: 'tabs.map', icon: 'map'},
  {
    name: ROUTES.PLAN,
    component: PlanScreen,
    titleKey: 'plan.title',
    icon: 'calendar',
    isRaised: true,
  },
  {
    name: ROUTES.COMMUNITY,
    component: CommunityScreen,
    titleKey: 'community.title',
    icon: 'people',
  },
  {
    name: ROUTES.MORE,
    component: MoreScreen,
    titleKey: 'tabs.more',
    icon: 'grid',
  },
];

/** Screens that keep the tab bar. They open inside the current tab, and only from a tab. */
export const IN_TAB_SCREENS = [
  {name: ROUTES.AREAS, component: AreasScreen},
  {name: ROUTES.ATTRIBUTIONS, component: AttributionsScreen},
  {name: ROUTES.BUSES, component: BusesScreen},
  {name: ROUTES.DAY_PASSES, component: DayPassesScreen},
  {name: ROUTES.EVENTS, component: EventsScreen},
  {name: ROUTES.FAVOURITES, component: FavouritesScreen},
  {name: ROUTES.ITINERARY, component: ItineraryScreen},
  {name: ROUTES.PLACE_LIST, component: PlaceListScreen},
  {name: ROUTES.SEARCH, component: SearchScreen},
  {name: ROUTES.SUGGESTIONS, component: SuggestionsScreen},
  {name: ROUTES.TRAILS, component: TrailsScreen},
];

/** Screens that cover the tab bar. They open from anywhere. */
export const FULL_SCREENS = [
  {name: ROUTES.BUS_LINE, component: BusLineScreen},
  {name: ROUTES.CAM_PLAYER, component: CamPlayerScreen, options: SLIDE_UP},
  {name: ROUTES.CAMS, component: CamsScreen},
  {name: ROUTES.DAY_MAP, component: DayMapScreen},
  {name: ROUTES.CHAT, component: ChatScreen},
  {name: ROUTES.CHATS, component: ChatsScreen},
  {name: ROUTES.FRIENDS, component: FriendsScreen},
  {name: ROUTES.MEMBER, component: MemberScreen},
  {name: ROUTES.NOTIFICATIONS, component: NotificationsScreen},
  {name: ROUTES.DAY_PASS_DETAIL, component: DayPassDetailScreen},
  {name: ROUTES.DRIVER_CARD, component: DriverCardScreen, options: SLIDE_UP},
  {name: ROUTES.EDIT_PROFILE, component: EditProfileScreen},
  {name: ROUTES.EDIT_STOP, component: EditStopScreen},
  {name: ROUTES.EDIT_TRIP, component: EditTripScreen},
  {name: ROUTES.EMERGENCY, component: EmergencyScreen},
  {name: ROUTES.EVENT_DETAIL, component: EventDetailScreen},
  {name: ROUTES.GUIDE, component: GuideScreen},
  {name: ROUTES.LOCATION_MAP, component: LocationMapScreen},
  {name: ROUTES.OFFLINE_PACKS, component: OfflinePacksScreen},
  {name: ROUTES.PHOTO_VIEWER, component: PhotoViewerScreen, options: SLIDE_UP},
  {name: ROUTES.PLACE_DETAIL, component: PlaceDetailScreen},
  {name: ROUTES.WALKING_ROUTE, component: WalkingRouteScreen},
  {name: ROUTES.QUESTION, component: QuestionScreen},
  {name: ROUTES.QUESTION_FORM, component: QuestionFormScreen},
  {name: ROUTES.ANSWER_FORM, component: AnswerFormScreen},
  {name: ROUTES.REVIEWS, component: ReviewsScreen},
  {name: ROUTES.REVIEW_FORM, component: ReviewFormScreen},
  {name: ROUTES.BUDGET, component: BudgetScreen},
  {name: ROUTES.BUDGET_FORM, component: BudgetFormScreen},
  {name: ROUTES.BUDGETS, component: BudgetsScreen},
  {name: ROUTES.CONVERTER, component: ConverterScreen},
  {name: ROUTES.EXPENSE_FORM, component: ExpenseFormScreen},
  {name: ROUTES.PRICE_GUIDE, component: PriceGuideScreen},
  {name: ROUTES.TRANSLATE, component: TranslateScreen},
  {name: ROUTES.PHRASEBOOK, component: PhrasebookScreen},
  {name: ROUTES.PHRASE_CARD, component: PhraseCardScreen, options: SLIDE_UP},
  {name: ROUTES.CONVERSATION, component: ConversationScreen, options: SLIDE_UP},
  {name: ROUTES.LESSONS, component: LessonsScreen},
  {name: ROUTES.LESSON, component: LessonScreen},
  {name: ROUTES.RADAR, component: RadarScreen},
  {name: ROUTES.STOP_SEARCH, component: StopSearchScreen},
  {name: ROUTES.TRIP_FORM, component: TripFormScreen, options: SLIDE_UP},
  {name: ROUTES.TRAIL_DETAIL, component: TrailDetailScreen},
  {name: ROUTES.TRAIL_TIP, component: TrailTipScreen},
  {
    name: ROUTES.NAVIGATION,
    component: NavigationScreen,
    options: NO_BACK_SWIPE,
  },
  {name: ROUTES.RECORDER, component: RecorderScreen, options: SLIDE_UP},
  {name: ROUTES.SAVE_RIDE, component: SaveRideScreen},
  {name: ROUTES.RIDES, component: RidesScreen},
  {name: ROUTES.RIDE_DETAIL, component: RideDetailScreen},
  {name: ROUTES.EDIT_RIDE, component: EditRideScreen},
  {name: ROUTES.IMPORTED_ROUTE, component: ImportedRouteScreen},
  {name: ROUTES.VIDEO_PLAYER, component: VideoPlayerScreen, options: SLIDE_UP},
  {name: ROUTES.WEATHER, component: WeatherScreen},
];
