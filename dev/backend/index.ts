// The backend of `npm run dev`. If it cannot start, the app's local tools still work.
import { DEFAULT_PORTS } from './addresses';
import { startBackend } from './startBackend';
import { seedEntitlement, TEST_LOGINS } from './testLogins';

async function runBackend(): Promise<void> {
  const stopBackend = await startBackend(DEFAULT_PORTS, 'build/backend');
  process.once('SIGTERM', stopBackend).once('SIGINT', stopBackend);
  await seedEntitlement(DEFAULT_PORTS, TEST_LOGINS.pro);
  console.log(`Sign in as ${TEST_LOGINS.free} or ${TEST_LOGINS.pro}.`);
  console.log(`Codes arrive at http://127.0.0.1:${DEFAULT_PORTS.inbox}/`);
}

runBackend().catch(error =>
  console.error(`Accounts, sharing and backup are off: ${error.message}`),
);
