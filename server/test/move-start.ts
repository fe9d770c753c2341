/** For the app's screen tests, whose server runs on the real clock: moves a meetup or an outing to a past date. */
import pg from 'pg';
import { readDatabaseUrl } from '../src/config.js';
import { withClient } from '../src/database/connection.js';

const [table, id, localDate] = process.argv.slice(2);
await withClient(readDatabaseUrl(), (client) =>
  client.query(
    `UPDATE ${pg.escapeIdentifier(table)} SET local_date = $2, starts_at = $2::date + time '10:00' WHERE id = $1`,
    [id, localDate],
  ),
);
