import { joinAs, NEWCOMERS, NEWCOMERS_NOW } from '@bookkeeping/core/tax/testing/newcomers';

import * as app from './support';

test.each(Object.entries(NEWCOMERS))(
  '%s gets the right figures from onboarding alone',
  async (_name, person) => {
    await app.setClocks(NEWCOMERS_NOW);
    app.launchApp();
    await joinAs(person, app);
  },
);
