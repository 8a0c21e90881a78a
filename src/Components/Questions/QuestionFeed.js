import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useQuestionFeed} from '../../Hooks/useQuestionFeed';
import {QUESTION_TAGS} from '../../Services/questions';
import {ROUTES} from '../../Services/routeNames';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {ChipRow} from '../Common/Chip';
import {ChoiceChips} from '../Common/ChoiceChips';
import {IconButton} from '../Common/IconButton';
import {Notice} from '../Common/Notice';
import {SearchField} from '../Common/SearchField';
import {StateView} from '../Common/StateView';
import {PagedPostList} from '../Members/PagedPostList';
import {QuestionCard} from './QuestionCard';

export function QuestionFeed() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [tag, setTag] = useState(null);
  const query = searchText.trim();
  const {list, loadPage} = useQuestionFeed({query, tag});
  const isNarrow = useIsNarrowScreen();
  const openForm = () => navigation.navigate(ROUTES.QUESTION_FORM);
  const hasNothingToFilter = Boolean(list.failure) && !list.items && !tag;
  const emptyState = {
    icon: 'chatbubbles-outline',
    title: query || tag ? t('questions.noMatches') : t('questions.emptyTitle'),
    message: t('questions.emptyMessage'),
    action: {label: t('questions.askTitle'), onPress: openForm},
  };

  return (
    <>
      <View style={styles.filters}>
        <View style={styles.searchRow}>
          <SearchField
            placeholder={t('questions.search')}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.search}
          />
          {isNarrow ? (
            <IconButton
              variant="primary"
              icon="add"
              label={t('questions.ask')}
              onPress={openForm}
            />
          ) : (
            <Button icon="add" label={t('questions.ask')} onPress={openForm} />
          )}
        </View>
        {!hasNothingToFilter && (
          <ChipRow>
            <ChoiceChips
              options={QUESTION_TAGS.map(value => ({
                value,
                label: t(`questions.tags.${value}`),
              }))}
              value={tag}
              onChange={setTag}
            />
          </ChipRow>
        )}
      </View>
      <PagedPostList
        list={list}
        loadPage={loadPage}
        failureTitle={t('questions.loadFailed')}
        data={list.items ?? []}
        renderItem={({item}) => <QuestionCard question={item} />}
        scrollResetKey={`${tag}:${query}`}
        emptyView={
          isNarrow ? (
            <Notice tone="info" {...emptyState} />
          ) : (
            <StateView
              illustration={{scene: 'cafe', palette: 'morning'}}
              {...emptyState}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs},
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  search: {flex: 1},
});
