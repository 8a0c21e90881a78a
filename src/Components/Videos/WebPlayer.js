import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../Hooks/useAdapters';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {canLoadInWebView, isHttpsUrl} from '../../Services/webPages';
import {SPACING} from '../../Theme/layout';
import {ScreenScroll} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';

const LOAD_TIMEOUT_MS = 30000;

function PlayerFailure(props) {
  return (
    <ScreenScroll contentContainerStyle={styles.failure}>
      <StateView illustration={{scene: 'island', palette: 'dusk'}} {...props} />
    </ScreenScroll>
  );
}

function LoadingPage({url, onFail}) {
  const {WebView} = useAdapters();
  const {colors} = useTheme();
  const {t} = useLocale();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const backdrop = {backgroundColor: colors.photoBackdrop};

  useEffect(() => {
    if (!isLoaded) {
      const timeoutId = setTimeout(onFail, LOAD_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isLoaded, onFail]);

  return (
    <View style={styles.page}>
      <WebView
        url={url}
        canLoadUrl={canLoadInWebView}
        onLoad={handleLoad}
        onError={onFail}
        style={[styles.page, backdrop]}
      />
      {!isLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.loading, backdrop]}>
          <ActivityIndicator aria-hidden color={colors.onHeader} />
          <Text color="onHeaderMuted">{t('common.loading')}</Text>
        </View>
      )}
    </View>
  );
}

function RetryablePage({url}) {
  const {t} = useLocale();
  const [hasFailed, setHasFailed] = useState(false);
  const handleFailure = useCallback(() => setHasFailed(true), []);
  if (isHttpsUrl(url) && !hasFailed) {
    return <LoadingPage url={url} onFail={handleFailure} />;
  }

  return (
    <PlayerFailure
      icon="alert-circle-outline"
      tone="danger"
      title={t('player.failedTitle')}
      message={t('player.failedMessage')}
      action={
        hasFailed && {
          label: t('common.tryAgain'),
          icon: 'refresh',
          onPress: () => setHasFailed(false),
        }
      }
    />
  );
}

/** Plays an https page, and loads it afresh when the signal returns. */
export function WebPlayer({url, offlineTitle}) {
  const {t} = useLocale();
  const isOnline = useSelector(selectIsOnline);

  return isOnline ? (
    <RetryablePage key={url} url={url} />
  ) : (
    <PlayerFailure
      icon="cloud-offline-outline"
      tone="warning"
      title={offlineTitle}
      message={t('player.offlineMessage')}
    />
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  loading: {alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
  failure: {paddingBottom: SPACING.lg},
});
