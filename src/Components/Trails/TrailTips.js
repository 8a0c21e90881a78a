import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {selectOwnTips} from '../../Reducers/ownTipsSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {requestTips, selectTipList} from '../../Reducers/trailTipsSlice';
import {ROUTES} from '../../Services/routeNames';
import {Button} from '../Common/Button';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';
import {LoadFailureNotice, PostsSkeleton} from '../Members/PostStates';
import {TipCard} from './TipCard';

/** The member's own tips come from their records, so that an edit shows before it has synced. */
export function TrailTips({trailId}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useSelector(selectIsOnline);
  const profile = useSelector(selectProfile);
  const ownTips = useSelector(state => selectOwnTips(state, trailId));
  const {
    items: tips,
    nextCursor,
    isLoading,
    failure,
  } = useSelector(state => selectTipList(state, trailId));
  const otherTips = tips?.filter(tip => tip.author.id !== profile?.id);
  const openEditor = tipId =>
    navigation.navigate(ROUTES.TRAIL_TIP, {trailId, tipId});

  useEffect(() => {
    dispatch(requestTips({trailId}));
  }, [dispatch, isOnline, trailId]);

  return (
    <Section
      title={t('tips.title')}
      actionLabel={t('tips.add')}
      onAction={() =>
        requireSignIn(() => openEditor(), {title: t('tips.signIn')})
      }>
      {ownTips.map(tip => (
        <TipCard
          key={tip.id}
          tip={tip}
          author={profile}
          onEdit={() => openEditor(tip.id)}
        />
      ))}
      {otherTips?.map(tip => (
        <TipCard key={tip.id} tip={tip} author={tip.author} />
      ))}
      {otherTips?.length === 0 && ownTips.length === 0 && !failure && (
        <Text color="textSecondary">{t('tips.empty')}</Text>
      )}
      {!tips && !failure && <PostsSkeleton />}
      {failure && (
        <LoadFailureNotice
          title={t('tips.loadFailed')}
          failure={failure}
          onRetry={() => dispatch(requestTips({trailId}))}
        />
      )}
      {nextCursor && !failure && (
        <Button
          isSmall
          variant="secondary"
          label={t('tips.more')}
          isBusy={isLoading}
          onPress={() => dispatch(requestTips({trailId, cursor: nextCursor}))}
        />
      )}
    </Section>
  );
}
