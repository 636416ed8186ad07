import { once } from 'node:events';
import { createTemporaryDatabase } from '@fingerpost/dev/database/admin';
import { startSeededDatabaseBackend } from '@fingerpost/dev/database/backend';
import { TEST_LOGINS } from '@fingerpost/dev/sample/village';
import { startDevStack } from '@fingerpost/dev/stack';
import { startSession } from '@fingerpost/server/services/account/sessions';

const disconnection = once(process, 'disconnect');
const database = await createTemporaryDatabase();
const stack = await startDevStack(startSeededDatabaseBackend, { databaseUrl: database.url });
const signIn = (email) =>
  stack.context.database.runTransaction(null, (transaction) => startSession(transaction, email));

process.send({
  url: stack.url,
  resident: await signIn(TEST_LOGINS.resident),
  staff: await signIn(TEST_LOGINS.staff),
});

await disconnection;
await stack.stop();
await database.drop();
