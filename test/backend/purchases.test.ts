import { defineRulesTests } from './firestore-rules.suite';
import { definePaymentTests } from './payments.suite';
import { defineProductionEntryTests } from './production-entry.suite';
import { defineRestoreTests } from './restore.suite';
import { setUpEmulators } from './support';

// The suites share one run of the emulators, which take about ten seconds to start.
const emulators = setUpEmulators();

describe('Firestore rules', () => defineRulesTests(emulators));
describe('the production entry', () => defineProductionEntryTests(emulators));
describe('payments', () => definePaymentTests(emulators));
describe('restore codes', () => defineRestoreTests(emulators));
