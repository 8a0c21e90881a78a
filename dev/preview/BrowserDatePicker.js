import {MS_PER_DAY} from '../../src/Services/localTime';

const BUDDHIST_YEAR_OFFSET = 543;
const YEAR_COUNT = 3;
const WHEEL_STYLE = {
  margin: '24px 4px',
  padding: '10px 12px',
  borderRadius: 12,
  font: '18px system-ui',
};

const listNumbers = (first, count, step = 1) =>
  Array.from({length: count}, (_, index) => first + index * step);
const padNumber = number => String(number).padStart(2, '0');

function Wheel({label, value, values, formatValue = padNumber, onChange}) {
  return (
    <select
      aria-label={label}
      value={value}
      style={WHEEL_STYLE}
      onChange={event => onChange(Number(event.target.value))}>
      {values.map(item => (
        <option key={item} value={item}>
          {formatValue(item)}
        </option>
      ))}
    </select>
  );
}

function DateWheels({value, minimumDay = value, language, onChange}) {
  const date = new Date(value * MS_PER_DAY);
  const parts = {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
  const firstYear = new Date(minimumDay * MS_PER_DAY).getUTCFullYear();
  const yearOffset = language === 'th' ? BUDDHIST_YEAR_OFFSET : 0;

  function changePart(change) {
    const {year, month, day} = {...parts, ...change};
    const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
    const newDay = Date.UTC(year, month - 1, Math.min(day, dayCount));
    onChange(Math.max(newDay / MS_PER_DAY, minimumDay));
  }

  return (
    <div>
      <Wheel
        label="Day"
        value={parts.day}
        values={listNumbers(1, 31)}
        onChange={day => changePart({day})}
      />
      <Wheel
        label="Month"
        value={parts.month}
        values={listNumbers(1, 12)}
        onChange={month => changePart({month})}
      />
      <Wheel
        label="Year"
        value={parts.year}
        values={listNumbers(firstYear, YEAR_COUNT)}
        formatValue={year => year + yearOffset}
        onChange={year => changePart({year})}
      />
    </div>
  );
}

function TimeWheels({value, onChange}) {
  const minute = value % 60;

  return (
    <div>
      <Wheel
        label="Hour"
        value={Math.floor(value / 60)}
        values={listNumbers(0, 24)}
        onChange={hour => onChange(hour * 60 + minute)}
      />
      <Wheel
        label="Minute"
        value={minute}
        values={listNumbers(0, 12, 5)}
        onChange={newMinute => onChange(value - minute + newMinute)}
      />
    </div>
  );
}

/** Stand-in for the DatePicker adapter, with a drop-down list for each wheel. */
export function BrowserDatePicker({mode, ...props}) {
  return mode === 'date' ? (
    <DateWheels {...props} />
  ) : (
    <TimeWheels {...props} />
  );
}
