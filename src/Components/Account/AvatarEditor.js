import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {chooseAvatar, removeAvatar} from '../../Reducers/profileSlice';
import {SPACING} from '../../Theme/layout';
import {Avatar} from '../Common/Avatar';
import {Button} from '../Common/Button';
import {ConfirmSheet} from '../Common/ConfirmSheet';

export function AvatarEditor({profile}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);

  return (
    <View style={styles.editor}>
      <Avatar
        isAccent
        name={profile.displayName}
        source={profile.avatarUrl}
        size={96}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isSmall
          icon="image-outline"
          label={t('profile.choosePhoto')}
          onPress={() => dispatch(chooseAvatar())}
        />
        {profile.avatarUrl && (
          <Button
            variant="link"
            isSmall
            label={t('profile.removePhoto')}
            onPress={() => setIsConfirmVisible(true)}
          />
        )}
      </View>
      <ConfirmSheet
        isVisible={isConfirmVisible}
        title={t('profile.removePhotoTitle')}
        message={t('profile.removePhotoMessage')}
        confirmLabel={t('profile.confirmRemovePhoto')}
        onConfirm={() => dispatch(removeAvatar())}
        onClose={() => setIsConfirmVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
