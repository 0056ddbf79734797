import { getGreeting } from './greeting';

test.each([
  [3, 'Good evening'],
  [4, 'Good morning'],
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good evening'],
])('hour %i is greeted with "%s"', (hour, expectedGreeting) => {
  expect(getGreeting(hour)).toBe(expectedGreeting);
});
