import {sortByDistance} from '../../src/Services/distance';

const KATA = {lat: 7.82, lng: 98.3};

test('records are sorted nearest first', () => {
  const [stockholm, airport, karon] = [
    {lat: 59.33, lng: 18.07},
    {lat: 8.11, lng: 98.31},
    {lat: 7.84, lng: 98.29},
  ];

  expect(sortByDistance([airport, stockholm, KATA, karon], KATA)).toEqual([
    KATA,
    karon,
    airport,
    stockholm,
  ]);
});

test('records at the same position keep their order', () => {
  const records = ['b', 'c', 'a'].map(id => ({id, ...KATA}));

  expect(sortByDistance(records, KATA)).toEqual(records);
});
