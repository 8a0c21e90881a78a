import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {KATA_POSITION} from '../fakes/device';
import {useDeviceState} from './useDeviceState';

const TIME_ZONE = 'Asia/Bangkok';
const PERMISSION_STATUSES = ['granted', 'undetermined', 'blocked'];
const POSITIONS = {
  Kata: KATA_POSITION,
  'Old Town': {lat: 7.8847, lng: 98.3888},
  Patong: {lat: 7.8932, lng: 98.2975},
  Rawai: {lat: 7.7756, lng: 98.3252},
  'Bang Tao': {lat: 7.9925, lng: 98.3045},
  Airport: {lat: 8.1082, lng: 98.3067},
  London: {lat: 51.5072, lng: -0.1276},
};

export function DeviceControls({device}) {
  const state = useDeviceState(device);
  const localTime = moment.tz(Date.now() + state.clockOffsetMs, TIME_ZONE);
  const positionName = Object.keys(POSITIONS).find(
    name => POSITIONS[name].lat === state.position.lat,
  );

  function setClock({target: {value}}) {
    device.update({
      clockOffsetMs: value ? moment.tz(value, TIME_ZONE) - Date.now() : 0,
    });
  }

  function setPermission(name, status) {
    device.update({permissions: {...state.permissions, [name]: status}});
  }

  return (
    <>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={state.isAirplaneMode}
          onChange={event =>
            device.update({isAirplaneMode: event.target.checked})
          }
        />
      </label>
      <label>
        App in background
        <input
          type="checkbox"
          checked={state.isBackground}
          onChange={event =>
            device.update({isBackground: event.target.checked})
          }
        />
      </label>
      <label>
        Time in Phuket
        <input
          type="datetime-local"
          value={localTime.format('YYYY-MM-DDTHH:mm')}
          onChange={setClock}
        />
      </label>
      <label>
        Position
        <select
          value={positionName ?? ''}
          onChange={event =>
            device.update({position: POSITIONS[event.target.value]})
          }>
          <option value="" hidden>
            Elsewhere
          </option>
          {Object.keys(POSITIONS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {Object.entries(state.permissions).map(([name, status]) => (
        <label key={name}>
          Permission: {name}
          <select
            value={status}
            onChange={event => setPermission(name, event.target.value)}>
            {PERMISSION_STATUSES.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => device.update({clockOffsetMs: 0})}>
        Use the real time
      </button>
    </>
  );
}
