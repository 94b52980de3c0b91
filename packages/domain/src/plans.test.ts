import { expect, test } from 'vitest';
import { membershipAt, plans } from './plans';

const [january, february, march] = ['2031-01-01', '2031-02-01', '2031-03-01'].map(
  (date) => new Date(date),
);

test('Poet Premium includes all of Reader Premium', () => {
  expect(membershipAt({ reader: null, poet: march }, january)).toMatchObject({
    readerTier: 'premium',
    poetTier: 'premium',
    entitlements: plans.reader,
  });
});

test('one plan ending leaves the other', () => {
  const paidThrough = { reader: march, poet: february };
  expect(membershipAt(paidThrough, january)).toMatchObject({ plan: 'poet', premiumUntil: march });
  expect(membershipAt(paidThrough, february)).toMatchObject({ plan: 'reader', poetTier: 'free' });
  expect(membershipAt(paidThrough, march)).toMatchObject({
    plan: 'free',
    premiumUntil: null,
    entitlements: { readsPerDay: 3, listenToOthers: false },
  });
});
