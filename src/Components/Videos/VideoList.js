import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectVideos} from '../../Reducers/listingSelectors';
import {joinDetails} from '../../Services/formatting';
import {getHostName} from '../../Services/links';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';
import {NoListings} from '../Listings/NoListings';
import {TopicList} from '../Listings/TopicList';
import {Thumbnail} from './Thumbnail';

function VideoCard({video}) {
  const {t} = useLocale();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate(ROUTES.VIDEO_PLAYER, {videoId: video.id})
      }>
      <Thumbnail listing={video} aspectRatio={2} />
      <View style={styles.texts}>
        <Text variant="subheading">{video.title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t('player.by', {name: video.creator}),
            getHostName(video.url),
          )}
        </Text>
      </View>
    </Card>
  );
}

export function VideoList() {
  const {t} = useLocale();

  return (
    <TopicList
      listings={useSelector(selectVideos)}
      getTopicLabel={topic => t(`videos.topics.${topic}`)}
      renderItem={({item}) => <VideoCard video={item} />}
      ListEmptyComponent={
        <NoListings
          title={t('videos.emptyTitle')}
          scene="beach"
          icon="play-outline"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  texts: {gap: 2, padding: SPACING.md},
});
