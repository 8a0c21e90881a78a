import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {
  refreshContent,
  selectIsOnline,
  selectNowMs,
} from '../../Reducers/deviceSlice';
import {
  selectHasLoadedRates,
  selectRatesByQuote,
  selectRatesFailure,
} from '../../Reducers/ratesSlice';
import {formatSourceDate, joinDetails} from '../../Services/formatting';
import {isRateStale} from '../../Services/Money/conversion';
import {formatRate} from '../../Services/Money/moneyText';
import {SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Notice} from '../Common/Notice';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {Text} from '../Common/Text';

/** States the rate of `currency` and its source, its date when it may be old, or that there is none. */
export function RateStatus({currency}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const ratesByQuote = useSelector(selectRatesByQuote);
  const hasLoaded = useSelector(selectHasLoadedRates);
  const failure = useSelector(selectRatesFailure);
  const isOnline = useSelector(selectIsOnline);
  const nowMs = useSelector(selectNowMs);
  const rate = ratesByQuote[currency];

  if (!rate && !hasLoaded) {
    return (
      <Skeleton style={styles.status}>
        <SkeletonBlock width="60%" />
      </Skeleton>
    );
  }
  if (!rate && Object.keys(ratesByQuote).length > 0) {
    return (
      <Notice
        icon="swap-horizontal"
        title={t('money.noRate', {currency})}
        message={t('money.noRateMessage')}
      />
    );
  }
  if (!rate) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('money.noRates')}
        message={t('money.noRatesMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(refreshContent()),
        }}
      />
    );
  }

  return (
    <View style={styles.status}>
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(formatRate(rate, language), rate.credit)}
      </Text>
      {(!isOnline || failure !== null || isRateStale(rate, nowMs)) && (
        <Badge
          tone="warning"
          icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
          label={t('money.ratesFrom', {
            date: formatSourceDate(rate.publishedOn, language),
          })}
          style={styles.badge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {alignItems: 'center', gap: SPACING.xs},
  badge: {alignSelf: 'center'},
});
