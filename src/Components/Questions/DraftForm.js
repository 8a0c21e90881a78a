import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {describeFailure} from '../../Services/formatting';
import {ActionBar} from '../Common/ActionBar';
import {Button} from '../Common/Button';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {Notice} from '../Common/Notice';
import {ScreenScroll} from '../Common/Screen';

/** The frame of the question and answer forms. `draft` comes from usePostDraft. */
export function DraftForm({draft, submitLabel, onSubmit, children}) {
  const locale = useLocale();
  const {t} = locale;
  const isOnline = useSelector(selectIsOnline);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  // The notice does not scroll, so with large text a second sentence would cover the fields.
  const noticeMessage = !useIsLargeText() && t('questions.draftKept');

  return (
    <>
      <ScreenScroll>
        {children}
        {draft.hasDraft && (
          <Button
            isSmall
            variant="link"
            label={t('questions.discardDraft')}
            onPress={() => setIsDiscardVisible(true)}
          />
        )}
      </ScreenScroll>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={t('questions.offline')}
          message={noticeMessage}
          style={styles.notice}
        />
      )}
      {isOnline && draft.failure && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={describeFailure(draft.failure, locale)}
          message={noticeMessage}
          style={styles.notice}
        />
      )}
      <ActionBar
        primaryAction={{
          label: submitLabel,
          isDisabled: !isOnline,
          isBusy: draft.isSending,
          onPress: onSubmit,
        }}
      />
      <ConfirmSheet
        isVisible={isDiscardVisible}
        title={t('questions.discardTitle')}
        message={t('posts.deleteMessage')}
        confirmLabel={t('questions.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={draft.discard}
        onClose={() => setIsDiscardVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({notice: {borderRadius: 0}});
