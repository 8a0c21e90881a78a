import {createSlice} from '@reduxjs/toolkit';

/** Maps a lesson's id to `{cardIndex, bestScore?}`. The lesson resumes at `cardIndex`. */
export const lessonProgressSlice = createSlice({
  name: 'lessonProgress',
  initialState: {},
  reducers: {
    setLessonCardIndex(state, {payload: {lessonId, cardIndex}}) {
      state[lessonId] = {...state[lessonId], cardIndex};
    },
    recordQuizScore(state, {payload: {lessonId, score}}) {
      state[lessonId] = {
        cardIndex: 0,
        bestScore: Math.max(score, state[lessonId]?.bestScore ?? 0),
      };
    },
  },
  selectors: {selectLessonProgress: state => state},
});

export const {recordQuizScore, setLessonCardIndex} =
  lessonProgressSlice.actions;
export const {selectLessonProgress} = lessonProgressSlice.selectors;
