import { test } from 'vitest';

import { checkMoneyCase, MONEY_CASES, openBookkeeper, ordersOf } from '../testing';

test.each(MONEY_CASES)('$name', async (moneyCase) => {
  for (const order of ordersOf(moneyCase.steps)) {
    const { take, undo, year } = await openBookkeeper();
    await checkMoneyCase(moneyCase, order, { take, undo, summaryOf: year });
  }
});
