import {combineSlices} from '@reduxjs/toolkit';
import {appearanceSlice} from './appearanceSlice';
import {budgetsSlice} from './budgetsSlice';
import {catalogSlice} from './catalogSlice';
import {chatsSlice} from './chatsSlice';
import {deviceSlice} from './deviceSlice';
import {favouritesSlice} from './favouritesSlice';
import {friendRequestsSlice} from './friendRequestsSlice';
import {friendsSlice} from './friendsSlice';
import {guidanceSlice} from './guidanceSlice';
import {imagesSlice} from './imagesSlice';
import {itinerariesSlice} from './itinerariesSlice';
import {importedRoutesSlice} from './importedRoutesSlice';
import {lessonProgressSlice} from './lessonProgressSlice';
import {liveTrackSlice} from './liveTrackSlice';
import {notificationsSlice} from './notificationsSlice';
import {openChatSlice} from './openChatSlice';
import {outboxSlice} from './outboxSlice';
import {ownReviewsSlice} from './ownReviewsSlice';
import {ownTipsSlice} from './ownTipsSlice';
import {packListSlice} from './packListSlice';
import {packsSlice} from './packsSlice';
import {phrasebookSlice} from './phrasebookSlice';
import {postDraftsSlice} from './postDraftsSlice';
import {privacySlice} from './privacySlice';
import {profileSlice} from './profileSlice';
import {publishingSlice} from './publishingSlice';
import {questionFeedSlice} from './questionFeedSlice';
import {ratesSlice} from './ratesSlice';
import {ratingsSlice} from './ratingsSlice';
import {recentSearchesSlice} from './recentSearchesSlice';
import {roadsSlice} from './roadsSlice';
import {recordingSlice} from './recordingSlice';
import {reviewsSlice} from './reviewsSlice';
import {ridesSlice} from './ridesSlice';
import {clearMemberState, sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {signInSlice} from './signInSlice';
import {speechSettingsSlice} from './speechSettingsSlice';
import {syncQueueSlice} from './syncQueueSlice';
import {threadsSlice} from './threadsSlice';
import {toastSlice} from './toastSlice';
import {trackFilesSlice} from './trackFilesSlice';
import {trackingSlice} from './trackingSlice';
import {trailTipsSlice} from './trailTipsSlice';
import {translationHistorySlice} from './translationHistorySlice';
import {walkingGraphSlice} from './walkingGraphSlice';
import {weatherSlice} from './weatherSlice';

/** Persisted, and erased at sign-out. */
const MEMBER_SLICES = [
  budgetsSlice,
  chatsSlice,
  favouritesSlice,
  friendsSlice,
  itinerariesSlice,
  importedRoutesSlice,
  notificationsSlice,
  outboxSlice,
  ownReviewsSlice,
  ownTipsSlice,
  postDraftsSlice,
  profileSlice,
  questionFeedSlice,
  recentSearchesSlice,
  recordingSlice,
  ridesSlice,
  syncQueueSlice,
  translationHistorySlice,
];
/** Persisted, and kept at sign-out. */
const PHONE_SLICES = [
  appearanceSlice,
  lessonProgressSlice,
  packListSlice,
  ratesSlice,
  ratingsSlice,
  settingsSlice,
  speechSettingsSlice,
  trailTipsSlice,
  weatherSlice,
];
const TRANSIENT_SLICES = [
  catalogSlice,
  deviceSlice,
  friendRequestsSlice,
  guidanceSlice,
  imagesSlice,
  liveTrackSlice,
  openChatSlice,
  packsSlice,
  phrasebookSlice,
  privacySlice,
  publishingSlice,
  reviewsSlice,
  roadsSlice,
  sessionSlice,
  signInSlice,
  threadsSlice,
  toastSlice,
  trackFilesSlice,
  trackingSlice,
  walkingGraphSlice,
];

export const PERSISTED_SLICE_NAMES = [...MEMBER_SLICES, ...PHONE_SLICES].map(
  slice => slice.name,
);

const reduceSlices = combineSlices(
  ...MEMBER_SLICES,
  ...PHONE_SLICES,
  ...TRANSIENT_SLICES,
);

export function rootReducer(state, action) {
  if (!clearMemberState.match(action)) {
    return reduceSlices(state, action);
  }
  const initialEntries = MEMBER_SLICES.map(slice => [
    slice.name,
    slice.getInitialState(),
  ]);
  return reduceSlices(
    {...state, ...Object.fromEntries(initialEntries)},
    action,
  );
}
