import {getDecimalSeparator, localizeDecimalPoint} from '../formatting';
import {BAHT, getFractionDigits} from './currencies';

// Without it, Excel reads Thai text in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMN_NAMES = [
  'date',
  'category',
  'note',
  'amount',
  'currency',
  'rate',
  'amount_thb',
];

/** Quotes `text`. A leading apostrophe keeps a spreadsheet from running it as a formula. */
function escapeText(text) {
  const inertText = /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
  return `"${inertText.replace(/"/g, '""')}"`;
}

/** Where the comma is the decimal separator, spreadsheets expect semicolons between fields. */
export function buildExpenseCsv(expenses, language = 'en') {
  const delimiter = getDecimalSeparator(language) === ',' ? ';' : ',';
  const formatAmount = (amount, currency) =>
    localizeDecimalPoint(amount.toFixed(getFractionDigits(currency)), language);
  const rows = expenses.map(expense => [
    expense.date,
    expense.category,
    escapeText(expense.note ?? ''),
    formatAmount(expense.amount, expense.currency),
    expense.currency,
    localizeDecimalPoint(String(expense.rate), language),
    formatAmount(expense.amountThb, BAHT),
  ]);
  return (
    BYTE_ORDER_MARK +
    [COLUMN_NAMES, ...rows].map(row => `${row.join(delimiter)}\r\n`).join('')
  );
}
