import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../core/waitUntil';

// The app wraps names and lines in invisible direction marks, which no test should have to spell out.
jest.mock('@testing-library/react-native/build/matches', () => {
  const matchers = jest.requireActual('@testing-library/react-native/build/matches');
  const removeBidiMarks = (value) =>
    typeof value === 'string' ? value.replace(/[\u061C\u200E\u200F\u2066-\u2069]/g, '') : value;
  return {
    ...matchers,
    matches: (matcher, text, ...options) =>
      matchers.matches(removeBidiMarks(matcher), removeBidiMarks(text), ...options),
  };
});

// React's development build captures a stack for every element that it creates.
Error.stackTraceLimit = 12;

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Under load the Firestore emulator now and then garbles a Listen stream, which fails a read that the app
// made correctly. The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Real servers answer at any time, so updates outside act() are expected here.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
