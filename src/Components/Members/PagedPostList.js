import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {SPACING} from '../../Theme/layout';
import {ScreenList} from '../Common/ScreenList';
import {ErrorView} from '../Common/StateView';
import {LoadFailureNotice, PostsSkeleton} from './PostStates';

/**
 * Shows `data` from a list of Reducers/pagedList.js, with its loading and failed states.
 * `loadPage(cursor?)` requests a page, and `failureTitle` heads a failure.
 */
export function PagedPostList({
  list,
  loadPage,
  failureTitle,
  header,
  emptyView,
  ...listProps
}) {
  const {items, nextCursor, isLoading, failure} = list;
  const [lastRequest, setLastRequest] = useState(null);
  const isNarrow = useIsNarrowScreen();
  const hasPageFailed = failure && lastRequest === 'nextPage' && nextCursor;

  function refresh() {
    setLastRequest('refresh');
    loadPage();
  }

  function loadNextPage() {
    if (nextCursor && !isLoading) {
      setLastRequest('nextPage');
      loadPage(nextCursor);
    }
  }

  function renderEmptyState() {
    if (items) {
      return emptyView;
    }
    if (!failure) {
      return <PostsSkeleton count={3} />;
    }
    // Where space is short, ErrorView's illustration would push its button off the screen.
    const FailureView = header || isNarrow ? LoadFailureNotice : ErrorView;
    return (
      <FailureView
        title={failureTitle}
        failure={failure}
        onRetry={() => loadPage()}
      />
    );
  }

  return (
    <ScreenList
      keyExtractor={item => item.id}
      refreshing={isLoading && lastRequest === 'refresh'}
      onRefresh={refresh}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          {items && failure && !hasPageFailed && (
            <View style={styles.header}>
              <LoadFailureNotice
                title={failureTitle}
                failure={failure}
                onRetry={refresh}
              />
            </View>
          )}
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        <View style={styles.footer}>
          {hasPageFailed && (
            <LoadFailureNotice
              title={failureTitle}
              failure={failure}
              onRetry={loadNextPage}
            />
          )}
          {nextCursor && !failure && <PostsSkeleton />}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  footer: {paddingTop: SPACING.md},
});
