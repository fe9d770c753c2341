import { sql } from 'kysely';
import type { Clock } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { publishEvents } from '../../database/events.js';

export interface PushGateway {
  /** Called each time that a device connects. `token` is the id of the device's session. */
  register(token: string): Promise<void>;
  /** Delivers to the user's registered devices. A rejection makes the job retry. */
  send(userId: string, title: string, body: string): Promise<void>;
}

/** Delivers over the WebSocket, whichever process holds it. A closed app receives nothing. */
export function createSocketPushGateway(database: Database, clock: Clock): PushGateway {
  return {
    async register(token) {
      await database
        .insertInto('pushRegistrations')
        .values({ sessionId: token })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async send(userId, title, body) {
      const { rows } = await sql<{ id: string }>`
        INSERT INTO push_messages (user_id, title, body, created_at)
        SELECT user_id, ${title}, ${body}, ${clock.now()}
        FROM sessions JOIN push_registrations ON session_id = sessions.id
        WHERE user_id = ${userId} LIMIT 1
        RETURNING id`.execute(database);
      if (rows[0]) await publishEvents(database, [{ type: 'push', userId, pushMessageId: rows[0].id }]);
    },
  };
}

export function findPushMessage(database: Database, id: string) {
  return database
    .selectFrom('pushMessages')
    .select(['title', 'body'])
    .where('id', '=', id)
    .executeTakeFirst();
}
