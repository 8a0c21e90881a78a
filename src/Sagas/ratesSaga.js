import {call, put, select} from 'redux-saga/effects';

import {refreshContent} from '../Reducers/deviceSlice';
import {failRatesRefresh, receiveRates} from '../Reducers/ratesSlice';
import {selectRegionId, setRegion} from '../Reducers/settingsSlice';
import {toFailure} from '../Services/Api/client';
import {fetchRates} from '../Services/Api/rates';
import {callApi, repeatSerially} from './effects';

function* refreshRates() {
  const regionId = yield select(selectRegionId);
  try {
    yield put(receiveRates(yield call(callApi, fetchRates, regionId)));
  } catch (error) {
    yield put(failRatesRefresh(toFailure(error)));
  }
}

export const watchRates = () =>
  repeatSerially([refreshContent, setRegion], refreshRates);
