import { formatInstallDate, parseInstallDate } from './installDate';

const TODAY = '2027-01-10';

describe('parseInstallDate', () => {
  it.each([
    [' ', undefined],
    ['2019', '2019'],
    ['2019-03-08', '2019-03-08'],
    ['2019/3/8', '2019-03-08'],
    ['Mar 8, 2019', '2019-03-08'],
    ['8th September 2019', '2019-09-08'],
    ['3/25/2019', '2019-03-25'],
    ['25.03.2019', '2019-03-25'],
    ['4/4/2019', '2019-04-04'],
    ['2/29/2020', '2020-02-29'],
  ])('parses %j as %s', (text, installDate) => {
    expect(parseInstallDate(text, TODAY)).toEqual({ isValid: true, installDate });
  });

  it('offers both readings when the day and month are interchangeable', () => {
    expect(parseInstallDate('3/8/2019', TODAY)).toMatchObject({
      isValid: false,
      suggestions: ['Mar 8, 2019', 'Aug 3, 2019'],
    });
  });

  it('offers the year for a month without a day', () => {
    expect(parseInstallDate('March 2019', TODAY)).toMatchObject({
      isValid: false,
      suggestions: ['2019'],
    });
  });

  it.each([
    ['last spring', 'Enter a year such as 2019'],
    ['3/8/19', 'Enter a year such as 2019'],
    ['1850', 'from 1900 to 2028'],
    ['2091-03-08', 'from 1900 to 2028'],
    ['2/29/2019', 'not on the calendar'],
    ['2019-25-03', 'not on the calendar'],
  ])('rejects %s', (text, expectedMessagePart) => {
    expect(parseInstallDate(text, TODAY)).toMatchObject({
      isValid: false,
      message: expect.stringContaining(expectedMessagePart),
    });
  });
});

describe('formatInstallDate', () => {
  it.each([
    ['2019', '2019'],
    ['2019-03-08', 'Mar 8, 2019'],
  ])('formats %s as %s', (installDate, expectedText) => {
    expect(formatInstallDate(installDate)).toBe(expectedText);
  });
});
