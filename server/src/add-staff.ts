import { emailSchema } from '@fingerpost/domain/schemas/text';
import { validateInput } from '@fingerpost/domain/schemas/validate';
import { systemClock } from './clock';
import { openDatabase } from './db/database';
import { loadSettingsOrExit } from './environment';
import { createLogger } from './logger';
import { grantStaffRole } from './services/account/staff-members';

const email = validateInput(emailSchema, process.argv[2]);
if (!email.isValid) {
  console.error('Usage: npm run staff:add -- EMAIL\nEMAIL must be a valid email address.');
  process.exit(1);
}

const database = await openDatabase(loadSettingsOrExit().DATABASE_URL, systemClock, createLogger('warn'));
await database.runTransaction(null, (transaction) => grantStaffRole(transaction, email.value));
await database.close();
console.log(`${email.value} is now staff and can sign in with that address.`);
