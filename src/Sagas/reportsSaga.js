import {putReport} from '../Services/Api/reports';
import {callApi} from './effects';

export const REPORT_SENDERS = {putReport: report => callApi(putReport, report)};
