import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {RecordingNotice} from '../../Components/Recorder/RecordingNotice';
import {ImportedRouteList} from '../../Components/Rides/ImportedRouteList';
import {RideList} from '../../Components/Rides/RideList';
import {useLocale} from '../../Hooks/useLocale';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

/** Route params: optionally the first `section`, `recorded` or `imported`. */
export function RidesScreen({route: {params}}) {
  const {t} = useLocale();
  const [section, setSection] = useState(params?.section ?? 'recorded');

  return (
    <Screen>
      <ScreenHeader title={t('rides.title')}>
        <SegmentedControl
          variant="header"
          options={[
            {value: 'recorded', label: t('rides.recorded')},
            {value: 'imported', label: t('gpx.title')},
          ]}
          value={section}
          onChange={setSection}
        />
      </ScreenHeader>
      <RecordingNotice style={styles.notice} />
      {section === 'recorded' ? <RideList /> : <ImportedRouteList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md},
});
