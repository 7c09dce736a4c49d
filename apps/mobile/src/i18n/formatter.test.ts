import { createFormatter } from './formatter';

const english = createFormatter('en', 'kg');
const french = createFormatter('fr', 'kg');
const imperial = createFormatter('en', 'lb');

it('formats a weight with a decimal comma in French', () => {
  expect(french.formatWeight(72.4)).toBe('72,4\u00a0kg');
});

it('formats a weight in pounds', () => {
  expect(imperial.formatWeight(82.327)).toBe('181.5\u00a0lb');
});

it('formats a height in feet and inches', () => {
  expect(imperial.formatHeight(182.88)).toBe('6’\u00a00”');
});

it('gives no sign to a change that rounds to zero', () => {
  expect(english.formatWeightChange(-0.04)).toBe('0\u00a0kg');
});

it('does not group the digits of an input value', () => {
  expect(english.formatInput(1500)).toBe('1500');
});

it('writes the first day of a month as 1er in French', () => {
  expect(french.formatDate('2027-02-01', 'long')).toBe('1er février 2027');
});

it('leaves the eleventh of a month as it is in French', () => {
  expect(french.formatDate('2027-01-11', 'short')).toBe('11 janv.');
});

it('numbers weekdays from Sunday', () => {
  expect(english.formatWeekday(0, 'weekday')).toBe('Sunday');
});
