// From Node 22 on SQLite comes built. Node 20 has to fetch or compile it.
import { runQuietly } from './support/run.js';
import Sqlite from '../backend/src/db/sqlite-library.cjs';

try {
  new Sqlite(':memory:').close();
} catch {
  console.log('Installing SQLite. If it has to be compiled, that takes two minutes.');
  runQuietly('npm rebuild better-sqlite3', { env: { JOBS: 'max' } });
}
