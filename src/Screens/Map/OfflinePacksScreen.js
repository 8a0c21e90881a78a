import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {ConfirmSheet} from '../../Components/Common/ConfirmSheet';
import {Notice} from '../../Components/Common/Notice';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ErrorView, StateView} from '../../Components/Common/StateView';
import {PackCard} from '../../Components/Packs/PackCard';
import {useLocale} from '../../Hooks/useLocale';
import {usePackListPolling} from '../../Hooks/usePackListPolling';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {refreshPackList, selectListedPacks} from '../../Reducers/packListSlice';
import {
  deletePack,
  selectPackListFailure,
  selectPacks,
} from '../../Reducers/packsSlice';

function NoPacks() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const failure = useSelector(selectPackListFailure);
  const listedPacks = useSelector(selectListedPacks);
  if (!failure && listedPacks === null) {
    return <RowCardsSkeleton />;
  }

  return (
    <ScreenScroll>
      {failure ? (
        <ErrorView
          title={t('packs.listFailed')}
          failure={failure}
          onRetry={() => dispatch(refreshPackList())}
        />
      ) : (
        <StateView
          illustration={{scene: 'jungle_trail', palette: 'morning'}}
          icon="hourglass-outline"
          title={t('packs.buildingTitle')}
          message={t('packs.buildingMessage')}
        />
      )}
    </ScreenScroll>
  );
}

export function OfflinePacksScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const packs = useSelector(selectPacks);
  const isOnline = useSelector(selectIsOnline);
  const [packToDelete, setPackToDelete] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  usePackListPolling(pack => pack.kind === 'base');

  function confirmDeletion(pack) {
    setPackToDelete(pack);
    setIsConfirming(true);
  }

  return (
    <Screen>
      <ScreenHeader title={t('packs.title')} subtitle={t('packs.subtitle')} />
      {packs.length === 0 ? (
        <NoPacks />
      ) : (
        <ScreenScroll refreshControl={<PullToRefresh />}>
          {!isOnline && (
            <Notice
              icon="cloud-offline-outline"
              title={t('offline.title')}
              message={t('packs.offlineMessage')}
            />
          )}
          {packs.map(pack => (
            <PackCard
              key={pack.id}
              pack={pack}
              onDelete={() => confirmDeletion(pack)}
            />
          ))}
        </ScreenScroll>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('packs.deleteTitle')}
        message={t('packs.deleteMessage', {name: packToDelete?.name})}
        confirmLabel={t('packs.delete')}
        onConfirm={() => dispatch(deletePack(packToDelete.id))}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
