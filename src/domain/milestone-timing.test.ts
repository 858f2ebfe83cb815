import { createDateFormatter } from './format-dates';
import { formatDueTiming } from './milestone-timing';

const TODAY = '2027-01-11';

test.each([
  ['bottle', '2027-01-08', '3 days overdue'],
  ['bottle', '2027-01-11', 'today'],
  ['ready', '2027-01-08', 'now'],
])('%s due on %s reads %p', (kind, dueDate, expected) => {
  expect(formatDueTiming({ kind, dueDate }, TODAY, createDateFormatter('en-GB', TODAY))).toBe(
    expected,
  );
});
