import {
  bucketDayCounts,
  canCorrectTransaction,
  getLocalDate,
  getPresetRange,
  validateDateRange,
} from '../../../src/domain';
import { configuration, users } from '../../fakes/api';

test.each([
  ['America/Toronto', '2027-03-14'],
  ['UTC', '2027-03-15'],
  ['Pacific/Kiritimati', '2027-03-15'],
])('02:00 UTC on 15 March falls in %s on %s', (timeZone, expectedDate) => {
  expect(getLocalDate('2027-03-15T02:00:00Z', timeZone)).toBe(expectedDate);
});

test.each([
  ['today', '2028-03-31', '2028-03-31'],
  ['last7Days', '2028-03-25', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['last12Months', '2027-04-01', '2028-03-31'],
])('on 31 March 2028, the preset %s is from %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2028-03-31')).toEqual({ from, to });
});

test.each([
  ['2027-01-02', '2027-01-01', 'rangeReversed'],
  ['2017-01-01', '2027-01-01', 'rangeTooLong'],
  ['2017-01-02', '2027-01-01', null],
])('the range from %s to %s gives the error %s', (from, to, expectedCode) => {
  expect(validateDateRange({ from, to })).toBe(expectedCode);
});

describe('bucketDayCounts', () => {
  const dayCounts = [
    { date: '2027-03-13', transactionCount: 4 },
    { date: '2027-03-15', transactionCount: 2 },
  ];
  const listCounts = (range) =>
    bucketDayCounts(dayCounts, range).buckets.map(({ key, count }) => [key, count]);

  test('fills the days that have no transaction', () => {
    expect(listCounts({ from: '2027-03-13', to: '2027-03-15' })).toEqual([
      ['2027-03-13', 4],
      ['2027-03-14', 0],
      ['2027-03-15', 2],
    ]);
  });

  test('totals a long range by month', () => {
    expect(listCounts({ from: '2027-01-10', to: '2027-03-31' })).toEqual([
      ['2027-01', 0],
      ['2027-02', 0],
      ['2027-03', 6],
    ]);
  });
});

test.each([
  ['2027-03-15T03:59:00Z', true],
  ['2027-03-15T04:00:00Z', false],
])('the author’s day ends at midnight in the project’s time zone: at %s, %s', (time, expected) => {
  const transaction = { userId: users.operator.id, effectiveAt: '2027-03-14T16:00:00Z' };
  const { project } = configuration;

  expect(
    canCorrectTransaction({ user: users.operator, project, transaction, now: Date.parse(time) }),
  ).toBe(expected);
});
