import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectSpeechSettings,
  toggleGuidanceMute,
} from '../Reducers/speechSettingsSlice';
import {buildAnnouncement} from '../Services/Navigation/announcements';
import {useLocale} from './useLocale';
import {useVoice} from './useVoice';

/** Speaks each announcement of `guidance` once, in the interface language. */
export function useSpokenGuidance(route, guidance) {
  const dispatch = useDispatch();
  const locale = useLocale();
  const voice = useVoice();
  const {isGuidanceMuted} = useSelector(selectSpeechSettings);
  const spokenIdsRef = useRef(new Set());
  const isAvailable = voice.canSpeak(locale.language);

  // After rejoining the route or unmuting, the next turn is due again.
  useEffect(
    () => spokenIdsRef.current.clear(),
    [guidance.status, isGuidanceMuted],
  );

  useEffect(() => {
    const announcement = buildAnnouncement(route, guidance, locale);
    if (
      isAvailable &&
      !isGuidanceMuted &&
      announcement &&
      !spokenIdsRef.current.has(announcement.id)
    ) {
      spokenIdsRef.current.add(announcement.id);
      voice.speak(announcement.text, locale.language);
    }
  }, [route, guidance, locale, voice, isAvailable, isGuidanceMuted]);

  function toggleMute() {
    voice.stop();
    dispatch(toggleGuidanceMute());
  }

  return {isAvailable, isMuted: isGuidanceMuted, toggleMute};
}
