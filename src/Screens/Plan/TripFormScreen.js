import {useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ActionBar} from '../../Components/Common/ActionBar';
import {BackButton} from '../../Components/Common/BackButton';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {Notice} from '../../Components/Common/Notice';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {BudgetField} from '../../Components/Plan/BudgetField';
import {DatesField} from '../../Components/Plan/DatesField';
import {FormField} from '../../Components/Plan/FormField';
import {InterestsField} from '../../Components/Plan/InterestsField';
import {OptionalFields} from '../../Components/Plan/OptionalFields';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {saveItinerary, selectItinerary} from '../../Reducers/itinerariesSlice';
import {selectRegion, selectToday} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {
  PACES,
  buildDefaultChoices,
  buildGenerationRequest,
  findInterestsError,
} from '../../Services/Plan/choices';
import {countDays, findDatesError} from '../../Services/Plan/tripDates';
import {ROUTES, getTabRouteName} from '../../Services/routeNames';

/** Route params: `choices` to start from, or the `itineraryId` whose choices are changed. */
export function TripFormScreen({navigation, route: {params = {}}}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const scrollRef = useRef(null);
  const region = useSelector(selectRegion);
  const isOnline = useSelector(selectIsOnline);
  const today = useSelector(selectToday);
  const itinerary = useSelector(state =>
    selectItinerary(state, params.itineraryId),
  );
  const [initialChoices] = useState(
    () => itinerary ?? {...buildDefaultChoices(today), ...params.choices},
  );
  const [choices, setChoices] = useState(initialChoices);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();
  const updateChoices = changes => setChoices({...choices, ...changes});
  const datesError = findDatesError(choices);
  const interestsError = findInterestsError(choices);

  function requestPlan() {
    const request = buildGenerationRequest(choices, region.id);
    dispatch(saveItinerary(request));
    leave(() =>
      navigation.popTo(ROUTES.TABS, {
        screen: getTabRouteName(ROUTES.PLAN),
        params: {
          screen: ROUTES.ITINERARY,
          params: {itineraryId: request.id},
          initial: false,
        },
      }),
    );
  }

  function submitForm() {
    setHasSubmitted(true);
    if (interestsError || datesError) {
      scrollRef.current.scrollTo({y: 0, animated: false});
      return;
    }
    requireSignIn(requestPlan, {
      title: t('plan.form.signIn'),
      illustration: {scene: 'island', palette: 'morning'},
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('plan.form.title')}
        subtitle={getDisplayName(region, language)}
        leading={<BackButton isModal />}
      />
      <ScreenScroll ref={scrollRef}>
        {!isOnline && (
          <Notice
            icon="cloud-offline-outline"
            title={t('offline.title')}
            message={t('plan.form.offline')}
          />
        )}
        <DatesField dates={choices} onChange={updateChoices} />
        <BudgetField
          value={choices.budget}
          onChange={budget => updateChoices({budget})}
        />
        <InterestsField
          interests={choices.interests}
          error={
            hasSubmitted &&
            interestsError &&
            t(`plan.form.errors.${interestsError}`)
          }
          onChange={interests => updateChoices({interests})}
        />
        <FormField
          title={t('plan.form.pace')}
          hint={t(`plan.paces.${choices.pace}.hint`)}>
          <SegmentedControl
            options={PACES.map(pace => ({
              value: pace,
              label: t(`plan.paces.${pace}.name`),
            }))}
            value={choices.pace}
            onChange={pace => updateChoices({pace})}
          />
        </FormField>
        <OptionalFields choices={choices} onChange={updateChoices} />
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          variant: 'accent',
          icon: 'sparkles-outline',
          label: datesError
            ? t('plan.generation.build')
            : t('plan.form.submit', {count: countDays(choices)}),
          isDisabled: !isOnline,
          isBusy: isLeaving,
          onPress: submitForm,
        }}
      />
      <DiscardGuard
        hasUnsavedChanges={choices !== initialChoices && !isLeaving}
      />
    </Screen>
  );
}
