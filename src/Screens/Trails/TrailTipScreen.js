import {useState} from 'react';
import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';

import {ActionBar} from '../../Components/Common/ActionBar';
import {Button} from '../../Components/Common/Button';
import {ConfirmSheet} from '../../Components/Common/ConfirmSheet';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {TextField} from '../../Components/Common/TextField';
import {useAdapters} from '../../Hooks/useAdapters';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {removeTip, saveTip, selectOwnTip} from '../../Reducers/ownTipsSlice';
import {selectTrail} from '../../Reducers/trailSelectors';

const MAX_BODY_LENGTH = 500;

/** Route params: `trailId`, and `tipId` to edit a tip instead of adding one. */
export function TrailTipScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {clock} = useAdapters();
  const {trailId, tipId} = params;
  const trail = useSelector(state => selectTrail(state, trailId));
  const tip = useSelector(state => selectOwnTip(state, tipId));
  const [body, setBody] = useState(tip?.body ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();

  function handleSave() {
    setHasSubmitted(true);
    if (body.trim() && !isLeaving) {
      const identity = tip ?? {
        id: uuid.v4(),
        trailId,
        createdAt: new Date(clock.getNowMs()).toISOString(),
      };
      dispatch(saveTip({...identity, body: body.trim()}));
      leave(navigation.goBack);
    }
  }

  function handleDelete() {
    dispatch(removeTip(tipId));
    leave(navigation.goBack);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(tipId ? 'tips.edit' : 'tips.add')}
        subtitle={trail?.name}
      />
      <ScreenScroll>
        <TextField
          autoFocus
          multiline
          numberOfLines={6}
          textAlignVertical="top"
          label={t('tips.yours')}
          placeholder={t('tips.placeholder')}
          value={body}
          maxLength={MAX_BODY_LENGTH}
          error={hasSubmitted && !body.trim() && t('tips.bodyMissing')}
          onChangeText={setBody}
        />
        <Text variant="caption" color="textSecondary">
          {t('tips.publicNote', {
            length: body.length,
            maxLength: MAX_BODY_LENGTH,
          })}
        </Text>
        {tip && (
          <Button
            isSmall
            variant="danger"
            icon="trash-outline"
            label={t('tips.delete')}
            onPress={() => setIsDeleteVisible(true)}
          />
        )}
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: t(tipId ? 'common.save' : 'tips.post'),
          onPress: handleSave,
        }}
      />
      <ConfirmSheet
        isVisible={isDeleteVisible}
        title={t('tips.deleteTitle')}
        message={t('tips.deleteMessage')}
        confirmLabel={t('rides.confirmDelete')}
        onConfirm={handleDelete}
        onClose={() => setIsDeleteVisible(false)}
      />
      <DiscardGuard
        hasUnsavedChanges={body !== (tip?.body ?? '') && !isLeaving}
      />
    </Screen>
  );
}
