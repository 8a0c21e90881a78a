import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useGenerationProgress} from '../../Hooks/useGenerationProgress';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {saveItinerary} from '../../Reducers/itinerariesSlice';
import {describeFailure} from '../../Services/formatting';
import {formatTripDates} from '../../Services/Plan/planText';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {SyncNotice} from '../Account/SyncNotice';
import {Badge} from '../Common/Badge';
import {Button} from '../Common/Button';
import {ScreenScroll} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';

function ChoiceBadges({itinerary}) {
  const {t, language} = useLocale();
  // They would push the buttons out of view.
  if (useIsNarrowScreen()) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Badge label={formatTripDates(itinerary, language)} />
      <Badge label={t(`plan.budgets.${itinerary.budget}.label`)} />
      <Badge
        label={t('plan.interestCount', {count: itinerary.interests.length})}
      />
    </View>
  );
}

function Progress({itinerary, step}) {
  const {t} = useLocale();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const stepText = t(`plan.generation.${step}`);

  return (
    <ScreenScroll>
      <StateView
        illustration={{scene: 'island', palette: 'morning'}}
        icon="sparkles"
        tone="warning"
        title={t('plan.generation.title')}
        message={t('plan.generation.message')}>
        <ChoiceBadges itinerary={itinerary} />
      </StateView>
      <View
        accessible
        role="progressbar"
        aria-label={stepText}
        style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="label">{stepText}</Text>
      </View>
      <Button
        variant="link"
        label={t('common.cancel')}
        onPress={() => dispatch(saveItinerary({...itinerary, status: 'draft'}))}
      />
    </ScreenScroll>
  );
}

function describeStoppage(itinerary, locale) {
  const {t} = locale;
  if (itinerary.status === 'draft') {
    return t('plan.generation.draftMessage');
  }
  if (itinerary.failure) {
    return describeFailure(itinerary.failure, locale);
  }
  return t(`plan.generation.failures.${itinerary.failureCode ?? 'offline'}`);
}

/** Everything before `ready`: the progress, or why it stopped and how to go on. */
export function GenerationView({itinerary}) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const {step, retry} = useGenerationProgress(itinerary);
  const {id, status} = itinerary;
  const isDraft = status === 'draft';
  if (step) {
    return <Progress itinerary={itinerary} step={step} />;
  }

  return (
    <ScreenScroll>
      <StateView
        illustration={{scene: 'island', palette: isDraft ? 'midday' : 'dusk'}}
        icon={isDraft ? 'create-outline' : 'alert-circle-outline'}
        tone={isDraft ? 'info' : 'danger'}
        title={t(
          isDraft
            ? 'plan.generation.draftTitle'
            : 'plan.generation.failedTitle',
        )}
        message={describeStoppage(itinerary, locale)}>
        <ChoiceBadges itinerary={itinerary} />
      </StateView>
      <Button
        icon={isDraft ? 'sparkles-outline' : 'refresh'}
        label={t(isDraft ? 'plan.generation.build' : 'common.tryAgain')}
        onPress={retry}
      />
      <Button
        isSmall
        variant="link"
        label={t('plan.generation.change')}
        onPress={() => navigation.navigate(ROUTES.TRIP_FORM, {itineraryId: id})}
      />
      <SyncNotice />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
