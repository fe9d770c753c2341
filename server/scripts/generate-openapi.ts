import { runCommand } from '../src/cli/command.js';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';
import { writeGeneratedFile } from './generated-file.js';

await runCommand(() =>
  writeGeneratedFile(
    'openapi.json',
    `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
    'openapi',
  ),
);
