import {applyKey, parseAmount} from '../../../src/Services/Money/amountInput';

test.each([
  ['39,99', 39.99],
  ['1,200', 1200],
  ['๑๒๐', 120],
  ['1.200', 1200],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1 200,5', 1200.5],
  ['.5', 0.5],
])('%s is read as %d baht', (text, expectedAmount) => {
  expect(parseAmount(text, 'THB')).toBe(expectedAmount);
});

test.each(['', '.', '0', '-5', '1e3', '0.125', '1,2,3', '1000000000'])(
  '"%s" is not an amount of baht',
  text => {
    expect(parseAmount(text, 'THB')).toBeNull();
  },
);

test('dinars have three decimals', () => {
  expect(parseAmount('1.234', 'KWD')).toBe(1.234);
});

test('yen have no decimals', () => {
  expect(parseAmount('1.5', 'JPY')).toBeNull();
});

test.each([
  ['007', 'THB', '7'],
  ['.5.0', 'THB', '0.50'],
  ['1.239', 'THB', '1.23'],
  ['1.5', 'JPY', '15'],
  ['12345678901', 'THB', '123456789'],
])('keys %s in %s enter %s', (keys, currency, expectedEntry) => {
  const entry = [...keys].reduce(
    (current, key) => applyKey(current, key, currency),
    '0',
  );

  expect(entry).toBe(expectedEntry);
});
