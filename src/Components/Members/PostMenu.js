import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectProfile} from '../../Reducers/profileSlice';
import {SPACING} from '../../Theme/layout';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {ReportSheet} from './ReportSheet';

export function ReportButton({postType, postId, author}) {
  const {t} = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon="flag-outline"
        label={t(`posts.report.${postType}`, {name: author.displayName})}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ReportSheet
        isVisible={isSheetVisible}
        target={{targetType: postType, targetId: postId}}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function OwnPostMenu({postType, onEdit, onDelete}) {
  const {t} = useLocale();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  function handleEdit() {
    closeSheet();
    onEdit();
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t(`posts.options.${postType}`)}
        onPress={() => setVisibleSheet('menu')}
        style={styles.button}
      />
      <Sheet
        isVisible={visibleSheet === 'menu'}
        title={t(`posts.own.${postType}`)}
        onClose={closeSheet}>
        <View>
          <ListRow
            icon="create-outline"
            title={t('posts.edit')}
            onPress={handleEdit}
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('posts.delete')}
            onPress={() => setVisibleSheet('delete')}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        title={t(`posts.deleteTitle.${postType}`)}
        message={t('posts.deleteMessage')}
        confirmLabel={t('posts.confirmDelete')}
        onConfirm={onDelete}
        onClose={closeSheet}
      />
    </>
  );
}

/** Edit and delete for the author of a post, and a report for everyone else. */
export function PostMenu({postType, postId, author, onEdit, onDelete}) {
  const isOwn = useSelector(selectProfile)?.id === author.id;

  return isOwn ? (
    <OwnPostMenu postType={postType} onEdit={onEdit} onDelete={onDelete} />
  ) : (
    <ReportButton postType={postType} postId={postId} author={author} />
  );
}

const styles = StyleSheet.create({button: {marginRight: -SPACING.sm}});
