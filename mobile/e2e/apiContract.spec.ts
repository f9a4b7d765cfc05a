import { defineAccountTests } from './apiContract/accountTests';
import { defineChangeTests } from './apiContract/changeTests';
import { defineMembershipTests } from './apiContract/membershipTests';
import { test } from './support/apiFixtures';

// The same tests on both servers keep the in-memory one, on which Jest relies, true to the real one.
for (const serverKind of ['django', 'memory'] as const) {
  test.describe(`API contract: ${serverKind} server`, () => {
    test.use({ serverKind });
    defineAccountTests();
    defineMembershipTests();
    defineChangeTests();
  });
}
