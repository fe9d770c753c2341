import { readFileSync } from 'node:fs';
import type { z } from 'zod';

export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}
