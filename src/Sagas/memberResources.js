/** What the sync loop sends and refreshes. A feature with member records adds its entries here. */
import {BUDGET_SENDERS, refreshBudgets} from './budgetsSaga';
import {CHAT_SENDERS} from './chatsSaga';
import {FAVOURITE_SENDERS, refreshFavourites} from './favouritesSaga';
import {ITINERARY_SENDERS, refreshItineraries} from './itinerariesSaga';
import {NOTIFICATION_SENDERS} from './notificationsSaga';
import {PROFILE_SENDERS, refreshProfile} from './profileSaga';
import {REPORT_SENDERS} from './reportsSaga';
import {REVIEW_SENDERS, refreshOwnReviews} from './reviewsSaga';
import {RIDE_SENDERS, refreshRides} from './ridesSaga';
import {TIP_SENDERS, refreshOwnTips} from './trailTipsSaga';

/** Maps an entry's `operation` to the saga that sends its payload. The names are persisted. */
export const SENDERS = {
  ...BUDGET_SENDERS,
  ...CHAT_SENDERS,
  ...FAVOURITE_SENDERS,
  ...ITINERARY_SENDERS,
  ...NOTIFICATION_SENDERS,
  ...PROFILE_SENDERS,
  ...REPORT_SENDERS,
  ...REVIEW_SENDERS,
  ...RIDE_SENDERS,
  ...TIP_SENDERS,
};

export const REFRESHERS = [
  refreshBudgets,
  refreshFavourites,
  refreshItineraries,
  refreshOwnReviews,
  refreshOwnTips,
  refreshProfile,
  refreshRides,
];
