import { focusNow, focusSoon } from '../../src/components/layout/focus-memory';

const heading = { current: 'heading' };
let screenReader;

beforeEach(() => {
  jest.useFakeTimers();
  screenReader = { focus: jest.fn() };
});

afterEach(() => jest.useRealTimers());

test('the focus moves once the screen has settled', () => {
  focusSoon(screenReader, heading);
  expect(screenReader.focus).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(screenReader.focus.mock.calls).toEqual([['heading']]);
});

test('a move that was called off never happens', () => {
  const callOff = focusSoon(screenReader, heading);
  callOff();
  jest.runAllTimers();
  expect(screenReader.focus).not.toHaveBeenCalled();
});

test('a field in error keeps the focus while a screen and a dialog settle', () => {
  focusSoon(screenReader, heading);
  focusSoon(screenReader, { current: 'opener' });
  focusNow(screenReader, 'field');
  jest.runAllTimers();
  expect(screenReader.focus.mock.calls).toEqual([['field']]);
});
