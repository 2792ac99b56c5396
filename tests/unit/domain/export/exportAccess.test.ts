import { formatLedgerDay, getExportAccess } from '@domain/export/exportAccess';

const AFTER_ONE_EXPORT = {
  adsRemoved: false,
  hasAdReward: false,
  ledger: { day: '2027-01-10', exportsToday: 1 },
  day: '2027-01-10',
  flags: { freeExportsPerDay: 1 },
};

it('requires an ad once the free export is used', () => {
  expect(getExportAccess(AFTER_ONE_EXPORT)).toBe('adRequired');
});

it('is free again on another day', () => {
  expect(getExportAccess({ ...AFTER_ONE_EXPORT, day: '2027-01-11' })).toBe('free');
});

it('takes the number of free exports from the flags', () => {
  expect(getExportAccess({ ...AFTER_ONE_EXPORT, flags: { freeExportsPerDay: 2 } })).toBe('free');
});

it('asks nothing of a buyer', () => {
  expect(getExportAccess({ ...AFTER_ONE_EXPORT, adsRemoved: true })).toBe('purchased');
});

it('accepts a completed ad', () => {
  expect(getExportAccess({ ...AFTER_ONE_EXPORT, hasAdReward: true })).toBe('rewarded');
});

it('uses the free export before a completed ad', () => {
  const input = { ...AFTER_ONE_EXPORT, hasAdReward: true, day: '2027-01-11' };

  expect(getExportAccess(input)).toBe('free');
});

it('formats the local date', () => {
  expect(formatLedgerDay(new Date(2027, 0, 10, 23, 59).getTime())).toBe('2027-01-10');
});
