import {StyleSheet, View} from 'react-native';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {RADII, SPACING} from '../../Theme/layout';
import {ActionBar} from '../Common/ActionBar';
import {BackButton} from '../Common/BackButton';
import {Screen} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {WebPlayer} from './WebPlayer';

/** Plays `playerUrl` under its title and credit, and offers the owner's `pageUrl`. */
export function PlayerLayout({
  title,
  credit,
  playerUrl,
  pageUrl,
  offlineTitle,
}) {
  const {t} = useLocale();
  const {openUrl} = useHandoff();

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={credit}
        leading={<BackButton isModal />}
      />
      <View style={styles.frame}>
        <WebPlayer url={playerUrl} offlineTitle={offlineTitle} />
      </View>
      <ActionBar
        primaryAction={{
          label: t('player.openInBrowser'),
          icon: 'open-outline',
          variant: 'secondary',
          onPress: () => openUrl(pageUrl),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    margin: SPACING.sm,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
