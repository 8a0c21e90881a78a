import {deleteUnusedRoads} from '../../../src/Services/Plan/legs';

test('only the roads that no trip uses are deleted', async () => {
  const fileSystem = {
    listNames: async () => ['used.json', 'unused.json'],
    remove: jest.fn(),
  };

  await deleteUnusedRoads(fileSystem, ['used']);

  expect(fileSystem.remove.mock.calls).toEqual([['member/roads/unused.json']]);
});
