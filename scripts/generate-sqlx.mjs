// Writes server/.sqlx, the query metadata that lets the server compile without a database. With
// --check, writes nothing and exits with a nonzero status if it is stale. Requires sqlx-cli.
import { execFileSync } from 'node:child_process';

import { getDatabaseUrl } from '../dev/services/database.js';

// A temporary database, so that the result depends on the migrations alone.
const databaseUrl = new URL(getDatabaseUrl());
databaseUrl.pathname = `/wildweek_sqlx_${process.pid}`;

function runSqlx(...sqlxArguments) {
  execFileSync('cargo', ['sqlx', ...sqlxArguments], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    stdio: 'inherit',
  });
}

try {
  runSqlx('database', 'setup');
  runSqlx('prepare', ...process.argv.slice(2), '--', '--all-targets');
} finally {
  runSqlx('database', 'drop', '-y');
}
