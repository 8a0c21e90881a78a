import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {ChipRow} from '../Common/Chip';
import {ChoiceChips} from '../Common/ChoiceChips';
import {ListingList} from './ListingList';

/** Lists `listings` under a chip for each of their topics. Other props go to the list. */
export function TopicList({listings, getTopicLabel, ...listProps}) {
  const [chosenTopic, setChosenTopic] = useState(null);
  const topics = [...new Set(listings.map(listing => listing.topic))];
  // A refresh can remove the chosen topic's last listing.
  const topic = topics.includes(chosenTopic) ? chosenTopic : null;

  return (
    <>
      <View style={styles.topics}>
        <ChipRow>
          <ChoiceChips
            options={topics.map(value => ({
              value,
              label: getTopicLabel(value),
            }))}
            value={topic}
            onChange={setChosenTopic}
          />
        </ChipRow>
      </View>
      <ListingList
        data={listings.filter(listing => !topic || listing.topic === topic)}
        scrollResetKey={topic}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topics: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
});
