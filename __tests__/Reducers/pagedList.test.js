import {
  UNLOADED_LIST,
  applyPage,
  mergeNewestPage,
} from '../../src/Reducers/pagedList';

test('page is ignored when a refresh has replaced its cursor', () => {
  const list = {...UNLOADED_LIST, items: ['first'], nextCursor: 'current'};

  const result = applyPage(list, {items: ['late'], nextCursor: null}, 'stale');

  expect(result).toEqual(list);
});

describe('mergeNewestPage', () => {
  const buildPage = (ids, nextCursor) => ({
    items: ids.map(id => ({id})),
    nextCursor,
  });

  test('keeps the older items after an overlap', () => {
    expect(
      mergeNewestPage(buildPage([3, 2, 1], 'old'), buildPage([4, 3], 'new')),
    ).toEqual(buildPage([4, 3, 2, 1], 'old'));
  });

  test('drops the stored items after a gap', () => {
    expect(
      mergeNewestPage(buildPage([2, 1], null), buildPage([9, 8], 'new')),
    ).toEqual(buildPage([9, 8], 'new'));
  });
});
