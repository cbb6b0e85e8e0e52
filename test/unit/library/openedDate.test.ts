import {formatOpenedDate} from '../../../src/screens/Library/domain/openedDate';

test.each([
  ['2027-03-01T00:00', 'Today'],
  ['2027-02-28T23:59', 'Yesterday'],
  ['2027-02-27T23:59', 'Feb 27'],
  ['2026-12-28T12:00', 'Dec 28, 2026'],
])('on 1 March 2027, %s is shown as %s', (openedAt, expected) => {
  expect(
    formatOpenedDate(new Date(openedAt), new Date('2027-03-01T00:10')),
  ).toBe(expected);
});
