import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import appIcon from '../../Assets/Brand/app-icon.webp';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectSignIn} from '../../Reducers/signInSlice';
import {RADII} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Icon} from '../Common/Icon';
import {Sheet} from '../Common/Sheet';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

function SavedItemEmblem({prompt}) {
  const {colors, shadows} = useTheme();

  return (
    <View style={styles.emblem}>
      <Artwork
        photo={prompt.photo}
        illustration={prompt.illustration}
        style={styles.artwork}
      />
      <View
        style={[
          styles.heart,
          shadows.floating,
          {backgroundColor: colors.surface},
        ]}>
        <Icon name="heart" size={18} color="danger" />
      </View>
    </View>
  );
}

export function SignInSheet({prompt, onClose}) {
  const {t} = useLocale();
  const {isVisible, step} = useSelector(selectSignIn);
  const hasArtwork = step === 'email' && prompt?.illustration;

  return (
    <Sheet
      isVisible={isVisible}
      title={t('signIn.action')}
      header={
        hasArtwork ? (
          <SavedItemEmblem prompt={prompt} />
        ) : (
          <Image aria-hidden source={appIcon} style={styles.appIcon} />
        )
      }
      onClose={onClose}>
      {step === 'email' ? (
        <EmailStep title={prompt?.title} onCancel={onClose} />
      ) : (
        <CodeStep />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emblem: {width: 88, height: 86},
  artwork: {width: 80, height: 80, borderRadius: RADII.card},
  heart: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  appIcon: {width: 56, height: 56, borderRadius: RADII.thumbnail},
});
