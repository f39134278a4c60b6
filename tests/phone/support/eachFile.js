import { configure } from '@testing-library/react-native';
import './phone';

configure({ asyncUtilTimeout: 30_000 });

// An app never expects to end, and its cache's timers would fire after Jest has torn down.
const timers = [];
const { setTimeout: startTimer } = global;
global.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];
afterAll(() => {
  global.setTimeout = () => {};
  timers.forEach((timer) => clearTimeout(timer));
});
