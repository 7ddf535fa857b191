import { parseQuantity } from '../../units/parseQuantity';
import { applyKey, BACKSPACE } from './applyKey';
import { getSymbolKeys } from './symbolKeys';

const caretAt = (index) => ({ start: index, end: index });

it('inserts a key at the caret', () => {
  expect(applyKey('15', caretAt(1), '2')).toEqual({ text: '125', caret: 2 });
});

it('replaces the selection', () => {
  expect(applyKey('15', { start: 0, end: 2 }, '2')).toEqual({ text: '2', caret: 1 });
});

it.each([
  ['the character before the caret', '125', caretAt(2), '15'],
  ['only the selection', '125', { start: 1, end: 3 }, '1'],
  ['a whole unit', '3 tons', caretAt(6), '3'],
  ['nothing at the start', '125', caretAt(0), '125'],
])('removes %s with backspace', (_name, text, selection, expectedText) => {
  expect(applyKey(text, selection, BACKSPACE).text).toBe(expectedText);
});

it.each([
  ['length', 'IP', '13 Feet 6 Inches', 13.5],
  ['length', 'IP', '13 Feet', 13],
  ['length', 'SI', '3 Meters 4.8 Centimeters', 10],
  ['area', 'IP', '12 Times 14 Plus 4 Times 6', 192],
  ['area', 'IP', '10 Feet 6 Inches Times 8 Feet', 84],
  ['temperature', 'IP', 'Minus 5', -5],
  ['heatFlow', 'IP', '36 Thousand', 36000],
  ['uFactor', 'IP', 'R-value 20', 0.05],
])('reads %s keys in %s: %s', (kind, unitSystem, keyNames, expectedValue) => {
  const symbolKeys = getSymbolKeys(kind, unitSystem);
  const text = keyNames
    .split(' ')
    .map((name) => symbolKeys.find((key) => key.name === name)?.text ?? name)
    .join('');
  expect(parseQuantity(text, kind, unitSystem).value).toBeCloseTo(expectedValue, 6);
});
