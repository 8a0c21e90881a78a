import {createSlice} from '@reduxjs/toolkit';
import {expireSession, startSession} from './sessionSlice';

const initialState = {
  isVisible: false,
  step: 'email',
  email: '',
  codeSentAtMs: null,
  isPending: false,
  failure: null,
};

function startRequest(state) {
  state.isPending = true;
  state.failure = null;
}

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    // The step is kept, so that a code already sent still works after an accidental dismissal.
    showSignIn(state) {
      state.isVisible = true;
      state.failure = null;
    },
    hideSignIn(state) {
      state.isVisible = false;
    },
    requestCode(state, {payload: email}) {
      startRequest(state);
      state.email = email;
    },
    showCodeStep(state, {payload: codeSentAtMs}) {
      return {...state, step: 'code', codeSentAtMs, isPending: false};
    },
    showEmailStep(state) {
      state.step = 'email';
      state.failure = null;
    },
    submitCode: startRequest,
    failSignIn(state, {payload: failure}) {
      state.isPending = false;
      state.failure = failure;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startSession, () => initialState)
      .addCase(expireSession, () => ({...initialState, isVisible: true})),
  selectors: {selectSignIn: state => state},
});

export const {
  failSignIn,
  hideSignIn,
  requestCode,
  showCodeStep,
  showEmailStep,
  showSignIn,
  submitCode,
} = signInSlice.actions;
export const {selectSignIn} = signInSlice.selectors;
