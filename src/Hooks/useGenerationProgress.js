import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {refreshContent, selectIsOnline} from '../Reducers/deviceSlice';
import {
  getItineraryRecordKey,
  saveItinerary,
} from '../Reducers/itinerariesSlice';
import {selectQueuedRecordKeys} from '../Reducers/syncQueueSlice';
import {REQUEST_TIMEOUT_MS} from '../Services/Api/client';
import {buildGenerationRequest} from '../Services/Plan/choices';

// A server that can be reached has ended any generation by then.
const PLANNING_TIMEOUT_MS = 100000;

/** Returns `retry`, and `step`: 'sending', 'planning', or null when nothing is progressing. */
export function useGenerationProgress(itinerary) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isQueued = useSelector(selectQueuedRecordKeys).includes(
    getItineraryRecordKey(itinerary.id),
  );
  const isGenerating = itinerary.status === 'generating';
  const [retryCount, setRetryCount] = useState(0);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    setIsOverdue(false);
    const timeoutId = setTimeout(
      () => setIsOverdue(true),
      isQueued ? REQUEST_TIMEOUT_MS : PLANNING_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOnline, isQueued, itinerary.generationId, retryCount]);

  function retryGeneration() {
    setRetryCount(retryCount + 1);
    // A request that only lost its connection is still queued or running, and needs no new one.
    dispatch(
      isGenerating
        ? refreshContent()
        : saveItinerary(buildGenerationRequest(itinerary, itinerary.regionId)),
    );
  }

  const step = isQueued ? 'sending' : 'planning';
  return {
    step: isGenerating && isOnline && !isOverdue ? step : null,
    retry: retryGeneration,
  };
}
