import {StyleSheet} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {CatalogNotice} from '../Common/CatalogNotice';
import {PullToRefresh} from '../Common/PullToRefresh';
import {ScreenList} from '../Common/ScreenList';

/** A list of catalog records that refreshes on a pull and says when it is out of date. */
export function ListingList(props) {
  return (
    <ScreenList
      keyExtractor={item => item.id}
      ListHeaderComponent={<CatalogNotice style={styles.notice} />}
      refreshControl={<PullToRefresh />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: SPACING.md},
});
