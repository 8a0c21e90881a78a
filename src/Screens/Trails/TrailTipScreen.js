import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {ActionBar} from '../../Components/Common/ActionBar';
import {DeleteButton} from '../../Components/Common/DeleteButton';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {TextField} from '../../Components/Common/TextField';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useRecordIdentity} from '../../Hooks/useRecordIdentity';
import {removeTip, saveTip, selectOwnTip} from '../../Reducers/ownTipsSlice';
import {selectTrail} from '../../Reducers/trailSelectors';

const MAX_BODY_LENGTH = 500;

/** Route params: `trailId`, and `tipId` to edit a tip instead of adding one. */
export function TrailTipScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {trailId, tipId} = params;
  const trail = useSelector(state => selectTrail(state, trailId));
  const tip = useSelector(state => selectOwnTip(state, tipId));
  const identity = useRecordIdentity(tip);
  const [body, setBody] = useState(tip?.body ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();

  function handleSave() {
    setHasSubmitted(true);
    if (body.trim() && !isLeaving) {
      dispatch(saveTip({...tip, ...identity, trailId, body: body.trim()}));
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
          <DeleteButton
            label={t('tips.delete')}
            title={t('tips.deleteTitle')}
            message={t('tips.deleteMessage')}
            onDelete={handleDelete}
          />
        )}
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: t(tipId ? 'common.save' : 'tips.post'),
          onPress: handleSave,
        }}
      />
      <DiscardGuard
        hasUnsavedChanges={body !== (tip?.body ?? '') && !isLeaving}
      />
    </Screen>
  );
}
