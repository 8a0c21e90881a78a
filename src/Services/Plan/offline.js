import {containsPoint} from '../Map/bounds';

/** Returns the base pack and the street-level packs around `places`. */
export function listNeededPacks(packs, places) {
  return packs.filter(
    pack =>
      pack.kind === 'base' ||
      (pack.kind === 'area' &&
        places.some(place => containsPoint(pack.bbox, place))),
  );
}

const isTransferring = pack => ['queued', 'downloading'].includes(pack.state);

/**
 * Returns `{state, progress, missingByteCount}` of a trip's files on this phone. `state` is
 * 'complete', 'saving', or 'incomplete' when only the member can get it going again.
 */
export function getOfflineStatus({packs, roadKeys, roadsByKey, isOnline}) {
  const missingPacks = packs.filter(pack => !pack.isInstalled);
  const hasBasePack = packs.some(pack => pack.kind === 'base');
  const shares = [
    Number(hasBasePack),
    ...packs.map(pack => (pack.isInstalled ? 1 : (pack.progress ?? 0))),
    roadKeys.length === 0
      ? 1
      : roadKeys.filter(key => roadsByKey[key]).length / roadKeys.length,
  ];
  const isComplete =
    hasBasePack && missingPacks.length === 0 && shares.at(-1) === 1;
  const isSaving = isOnline && missingPacks.every(isTransferring);
  const unfinishedState = isSaving ? 'saving' : 'incomplete';
  return {
    state: isComplete ? 'complete' : unfinishedState,
    progress: shares.reduce((sum, share) => sum + share) / shares.length,
    missingByteCount: missingPacks.reduce(
      (sum, pack) => sum + pack.sizeBytes,
      0,
    ),
  };
}
