import { runCommand } from '@kerteriz/backend/src/runCommand.ts';
import { createTestDatabase } from '@kerteriz/backend/test/databases.ts';

// Runs before the tests, so that a database problem prints one line instead of failing every test file.
await runCommand(async () => {
  const database = await createTestDatabase();
  await database.drop();
});
