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

export function buildExpenseCsv(expenses) {
  const rows = expenses.map(expense => [
    expense.date,
    expense.category,
    escapeText(expense.note ?? ''),
    expense.amount.toFixed(getFractionDigits(expense.currency)),
    expense.currency,
    expense.rate,
    expense.amountThb.toFixed(getFractionDigits(BAHT)),
  ]);
  return (
    BYTE_ORDER_MARK +
    [COLUMN_NAMES, ...rows].map(row => `${row.join(',')}\r\n`).join('')
  );
}
