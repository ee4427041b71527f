import fc from 'fast-check';
import { buildDayLog, buildTemplate } from '../../../test/builders';
import {
  calculateDailyRate,
  calculateStageBonus,
  haveRatesChanged,
  listBonusTerms,
  priceDay,
  selectRates,
} from './pricing';

test.each([
  [0, 0],
  [2, 250],
  [3, 450],
  [5, 850],
])('%i stages at 100, 150 and 200 pay %i', (stageCount, expectedBonus) => {
  expect(calculateStageBonus([100, 150, 200], stageCount)).toBe(expectedBonus);
});

test('the breakdown merges consecutive equal amounts', () => {
  expect(listBonusTerms([100, 150, 200], 5)).toEqual([
    { stageCount: 1, amountMinor: 100 },
    { stageCount: 1, amountMinor: 150 },
    { stageCount: 3, amountMinor: 200 },
  ]);
});

test('the breakdown adds up to the bonus', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(3), { minLength: 1, maxLength: 40 }),
      fc.nat(99),
      (amounts, stageCount) => {
        const sum = listBonusTerms(amounts, stageCount).reduce(
          (total, term) => total + term.stageCount * term.amountMinor,
          0,
        );
        expect(sum).toBe(calculateStageBonus(amounts, stageCount));
      },
    ),
  );
});

test.each([
  [7_300_000, 365, 20_000],
  [20_100, 200, 101],
  [3_000_300, 200, 15_002],
  [20_099, 200, 100],
  [0, 243, 0],
])(
  'an annual %i over %i days pays %i a day',
  (baseSalaryMinor, workDaysPerYear, expectedRate) => {
    expect(
      calculateDailyRate({
        salaryType: 'annual',
        baseSalaryMinor,
        workDaysPerYear,
      }),
    ).toBe(expectedRate);
  },
);

test('a daily salary ignores the work days', () => {
  expect(
    calculateDailyRate(
      buildTemplate({ salaryType: 'daily', baseSalaryMinor: 25_000 }),
    ),
  ).toBe(25_000);
});

test('a day that was not worked pays only its bonus', () => {
  expect(buildDayLog({ isWorkedDay: false })).toMatchObject({
    bonusMinor: 85_000,
    dayPayMinor: 0,
  });
});

describe('after a raise from 100 to 150 a stage', () => {
  const original = buildTemplate({ stageAmountsMinor: [100] });
  const raised = buildTemplate({ stageAmountsMinor: [150] });
  const dayLog = buildDayLog({ stageCount: 3 }, original);
  const correction = { ...dayLog, stageCount: 4 };

  test('a correction keeps the stored rates', () => {
    expect(
      priceDay(correction, raised, selectRates(raised, dayLog)).bonusMinor,
    ).toBe(400);
  });

  test('a new day takes the current rates', () => {
    expect(
      priceDay(correction, raised, selectRates(raised, null)).bonusMinor,
    ).toBe(600);
  });

  test('another template brings its own rates', () => {
    const other = buildTemplate({ id: 'other', stageAmountsMinor: [200] });
    expect(
      priceDay(correction, other, selectRates(other, dayLog)).bonusMinor,
    ).toBe(800);
  });

  test('the stored rates count as changed', () => {
    expect(haveRatesChanged(dayLog.rates, raised)).toBe(true);
  });
});

test('a new salary changes the rates', () => {
  expect(
    haveRatesChanged(
      buildDayLog().rates,
      buildTemplate({ baseSalaryMinor: 1 }),
    ),
  ).toBe(true);
});

test('a new name does not change the rates', () => {
  expect(
    haveRatesChanged(buildDayLog().rates, buildTemplate({ name: 'Renamed' })),
  ).toBe(false);
});
