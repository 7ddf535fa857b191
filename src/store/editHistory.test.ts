import {
  commitEdit,
  createHistory,
  getEditBase,
  MAX_UNDO_STEP_COUNT,
  redoEdit,
  revertTyping,
  undoEdit,
} from './editHistory';

const typingId = Symbol('typing');

function typeValues(initialValue, values) {
  return values.reduce(
    (history, value) => commitEdit(history, value, typingId),
    createHistory(initialValue),
  );
}

it('undoes the keystrokes of one typed value in one step', () => {
  expect(undoEdit(typeValues(8, [1, 12, 120])).present).toBe(8);
});

it('keeps two typed values as two steps', () => {
  const history = commitEdit(typeValues(8, [1, 12]), 30, Symbol('typing'));
  expect(undoEdit(history).present).toBe(12);
});

it('starts each keystroke from the value before the typing', () => {
  expect(getEditBase(typeValues(8, [1, 12]), typingId)).toBe(8);
});

it('reverts typing without leaving a step to undo or redo', () => {
  expect(revertTyping(typeValues(8, [1, 12]), typingId)).toEqual(createHistory(8));
});

it('does not revert the step of another edit', () => {
  const history = commitEdit(createHistory(8), 9);
  expect(revertTyping(history, typingId).present).toBe(9);
});

it('adds no step for an equal value', () => {
  expect(commitEdit(createHistory({ area: 8 }), { area: 8 }).past).toEqual([]);
});

it('redoes an undone step', () => {
  expect(redoEdit(undoEdit(commitEdit(createHistory(8), 9))).present).toBe(9);
});

it('forgets the undone steps after a new edit', () => {
  const history = commitEdit(undoEdit(commitEdit(createHistory(8), 9)), 10);
  expect(redoEdit(history).present).toBe(10);
});

it('drops the oldest step past the limit', () => {
  let history = createHistory(0);
  for (let value = 1; value <= MAX_UNDO_STEP_COUNT + 1; value += 1) {
    history = commitEdit(history, value);
  }
  expect(history.past[0]).toBe(1);
});
