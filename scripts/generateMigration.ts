// Usage: npm run db:generate [-- <drizzle-kit generate options> | --bundle-only]
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MIGRATION_DIRECTORY = 'src/database/migrations';
const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Metro cannot import .sql files, and the phone's driver runs one statement per call. */
function bundleMigrations(): void {
  const migrations = readdirSync(MIGRATION_DIRECTORY)
    .filter(fileName => fileName.endsWith('.sql'))
    .sort()
    .map(fileName =>
      readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8')
        .split(STATEMENT_SEPARATOR)
        .map(statement => statement.trim()),
    );
  const json = `${JSON.stringify(migrations, null, 2)}\n`;
  writeFileSync(path.join(MIGRATION_DIRECTORY, 'statements.json'), json);
}

const options = process.argv.slice(2);
if (!options.includes('--bundle-only')) {
  execFileSync('npx', ['drizzle-kit', 'generate', ...options], { stdio: 'inherit' });
}
bundleMigrations();
