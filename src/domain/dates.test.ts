import { addDays, countDaysBetween, getBusinessDate } from './dates';

test.each([
  ['2027-01-11T18:29:59.999Z', 'Asia/Kolkata', '2027-01-11'],
  ['2027-01-11T18:30:00.000Z', 'Asia/Kolkata', '2027-01-12'],
  ['2027-01-11T19:29:00.000Z', 'Asia/Kolkata', '2027-01-12'],
  ['2027-01-01T07:59:59.999Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-01-01T08:00:00.000Z', 'America/Los_Angeles', '2027-01-01'],
  ['2027-03-28T21:59:59.999Z', 'Europe/Berlin', '2027-03-28'],
  ['2027-03-28T22:00:00.000Z', 'Europe/Berlin', '2027-03-29'],
])('%s in %s is on %s', (instant, timeZone, expectedDate) => {
  expect(getBusinessDate(instant, timeZone)).toBe(expectedDate);
});

test('adding days crosses a leap day and a year', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('a daylight saving change does not shorten a count of days', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
