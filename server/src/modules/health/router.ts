import { sql } from 'kysely';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    access: 'visitor',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    async handler(_input, { database }) {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' as const };
    },
  }),
];
