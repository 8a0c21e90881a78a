/** Seeded writes and network faults, which the fault benchmark also sends to the real server. */
import {randomUUID} from 'node:crypto';
import {AxiosError} from 'axios';
import {pickItem} from '../../benchmarks/measurement';
import {removeExpense, saveExpense} from '../../src/Reducers/budgetsSlice';
import {buildExpense} from './budgets';

const FAULT_PROBABILITY = 0.15;

export const toAmountsById = expenses =>
  Object.fromEntries([...expenses].map(({id, amount}) => [id, amount]));

/** Drops some requests before the server gets them, and some responses after it has acted. */
export async function sendWithFaults(sendRequest, random) {
  function failAtRandom() {
    if (random() < FAULT_PROBABILITY) {
      throw new AxiosError('Connection lost', AxiosError.ERR_NETWORK);
    }
  }
  failAtRandom();
  const response = await sendRequest();
  failAtRandom();
  return response;
}

/** Returns an action that creates, edits or deletes an expense, and applies it to `expectedAmounts`. */
export function buildRandomWrite({tripId, amount, expectedAmounts, random}) {
  const existingId = pickItem(Object.keys(expectedAmounts), random);
  const kind = existingId
    ? pickItem(['create', 'create', 'edit', 'delete'], random)
    : 'create';
  if (kind === 'delete') {
    delete expectedAmounts[existingId];
    return removeExpense(existingId);
  }
  const id = kind === 'edit' ? existingId : randomUUID();
  expectedAmounts[id] = amount;
  return saveExpense(buildExpense({id, tripId, amount}));
}
