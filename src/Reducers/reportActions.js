import {createAction} from '@reduxjs/toolkit';
import {prepareQueuedAction} from './syncQueueSlice';

/** Payload: `{targetType, targetId, reason}`. A report has no state but its queue entry. */
export const reportContent = createAction('reports/reportContent', report =>
  prepareQueuedAction(
    'putReport',
    `report:${report.targetType}:${report.targetId}`,
    report,
  ),
);
