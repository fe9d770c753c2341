import { runCommand } from '../src/cli/command.js';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { chatMessageInputSchema } from '../src/modules/chat/schemas.js';
import { clientFrameSchema, serverFrameSchema } from '../src/modules/realtime/frames.js';
import { routes } from '../src/routes.js';
import { writeGeneratedFile } from './generated-file.js';

const socketSchemas = {
  ClientFrame: clientFrameSchema,
  ServerFrame: serverFrameSchema,
  ChatMessageInput: chatMessageInputSchema,
};

/** zod-openapi skips its `override` beside a `$ref`, where this flag would forbid every property. */
const omitClosedFlag = (key: string, value: unknown) =>
  key === 'additionalProperties' && value === false ? undefined : value;

await runCommand(() =>
  writeGeneratedFile(
    'openapi.json',
    `${JSON.stringify(createOpenApiDocument(routes, socketSchemas), omitClosedFlag, 2)}\n`,
    'openapi',
  ),
);
