import {Platform} from 'react-native';
import {useSelector} from 'react-redux';
import {ActionBar} from '../../Components/Common/ActionBar';
import {RowGroup} from '../../Components/Common/Card';
import {ListRow} from '../../Components/Common/ListRow';
import {Notice} from '../../Components/Common/Notice';
import {Section} from '../../Components/Common/Section';
import {DayPassFacts} from '../../Components/DayPasses/DayPassFacts';
import {DayPassPrice} from '../../Components/DayPasses/DayPassPrice';
import {DetailActions} from '../../Components/Detail/DetailActions';
import {DetailHeading} from '../../Components/Detail/DetailHeading';
import {DetailLayout} from '../../Components/Detail/DetailLayout';
import {Gallery} from '../../Components/Detail/Gallery';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {VenueSection} from '../../Components/Listings/VenueSection';
import {useAreaName} from '../../Hooks/useAreaName';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {useVenuePhotos} from '../../Hooks/useVenuePhotos';
import {selectDayPass} from '../../Reducers/listingSelectors';
import {joinDetails} from '../../Services/formatting';
import {buildDirectionsUrl} from '../../Services/links';
import {
  DAY_PASS_THEMES,
  pickDayPassIllustration,
} from '../../Theme/listingTheme';

/** Route params: `dayPassId`. */
export function DayPassDetailScreen({route: {params}}) {
  const {t} = useLocale();
  const {openUrl} = useHandoff();
  const dayPass = useSelector(state => selectDayPass(state, params.dayPassId));
  const areaName = useAreaName(dayPass?.venue.areaId);
  const photos = useVenuePhotos(dayPass?.venue);
  if (!dayPass) {
    return <NotFoundScreen />;
  }

  const {venue} = dayPass;
  const {icon} = DAY_PASS_THEMES[dayPass.category];
  const illustration = pickDayPassIllustration(dayPass);

  return (
    <DetailLayout
      title={venue.name}
      cover={<Gallery photos={photos} illustration={illustration} />}
      actions={
        <DetailActions
          targetType="daypass"
          targetId={dayPass.id}
          name={venue.name}
          photo={photos?.[0]}
          illustration={illustration}
          shareMessage={`${joinDetails(venue.name, dayPass.title)}\n${dayPass.bookingUrl}`}
        />
      }
      intro={
        <>
          <DetailHeading
            icon={icon}
            color="dayPass"
            categoryLabel={t(`dayPasses.categories.${dayPass.category}`)}
            details={areaName}
            title={venue.name}
            subtitle={dayPass.title}>
            <DayPassPrice dayPass={dayPass} variant="metric" />
          </DetailHeading>
          {dayPass.note && (
            <Notice
              icon="bulb-outline"
              title={t('dayPasses.beforeBooking')}
              message={dayPass.note}
            />
          )}
        </>
      }
      actionBar={
        <ActionBar
          secondaryAction={
            venue.lat !== undefined && {
              label: t('places.directions'),
              icon: 'navigate-outline',
              onPress: () => openUrl(buildDirectionsUrl(venue, Platform.OS)),
            }
          }
          primaryAction={{
            label: t('dayPasses.book'),
            icon: 'open-outline',
            onPress: () => openUrl(dayPass.bookingUrl),
          }}
        />
      }>
      <Section title={t('dayPasses.included')}>
        <RowGroup>
          {dayPass.inclusions.map(inclusion => (
            <ListRow key={inclusion} icon="checkmark" title={inclusion} />
          ))}
        </RowGroup>
      </Section>
      <DayPassFacts dayPass={dayPass} />
      <VenueSection venue={venue} icon={icon} color="dayPass" />
    </DetailLayout>
  );
}
