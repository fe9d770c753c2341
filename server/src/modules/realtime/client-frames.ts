import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { convertToProblem } from '../../http/error-handler.js';
import { parseInput } from '../../http/validation.js';
import type { Language } from '../../language.js';
import { assertMember } from '../chat/queries.js';
import { sendMessage } from '../chat/service.js';
import { type Connection, sendFrame } from './connection.js';
import { clientFrameSchema } from './frames.js';

const referenceSchema = z.string().max(64).optional().catch(undefined);

/** What an error echoes, so that the client can tell which frame failed. */
const frameReferencesSchema = z
  .object({ chatId: referenceSchema, clientMessageId: referenceSchema })
  .catch({});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function executeFrame(
  dependencies: Dependencies,
  connection: Connection,
  input: unknown,
): Promise<void> {
  const frame = parseInput(clientFrameSchema, input);
  switch (frame.type) {
    case 'ping':
      return sendFrame(connection, { type: 'pong' });
    case 'join':
      await assertMember(dependencies.database, frame.chatId, connection.viewer.id);
      connection.joinedChatIds.add(frame.chatId);
      return sendFrame(connection, { type: 'joined', chatId: frame.chatId });
    case 'send': {
      const { duplicate } = await sendMessage(dependencies, connection.viewer.id, frame);
      if (duplicate) sendFrame(connection, { type: 'message', ...duplicate });
    }
  }
}

/** Never rejects: a failure becomes an `error` frame, and the socket stays open. */
export async function handleFrame(
  dependencies: Dependencies,
  connection: Connection,
  text: string,
  language: Language,
): Promise<void> {
  const input = parseJson(text);
  try {
    await executeFrame(dependencies, connection, input);
  } catch (error) {
    const { status, code, detail, message } = convertToProblem(error).toResponseBody(language);
    if (status >= 500) dependencies.logger.error({ err: error }, 'WebSocket frame failed');
    sendFrame(connection, {
      type: 'error',
      status,
      code,
      detail,
      message,
      ...frameReferencesSchema.parse(input),
    });
  }
}
