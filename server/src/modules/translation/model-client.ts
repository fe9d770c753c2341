import PQueue from 'p-queue';
import type { Logger } from 'pino';
import { z } from 'zod';

export interface ModelConfig {
  /** The URL that `/chat/completions` is appended to, such as `http://localhost:11434/v1`. */
  baseUrl: string;
  model?: string | undefined;
  apiKey?: string | undefined;
}

interface ModelRequest<Output> {
  instructions: string;
  /** Sent as JSON in the user message, apart from `instructions`. */
  input: Record<string, unknown>;
  outputSchema: z.ZodType<Output>;
  /** Includes the time in the queue. */
  timeoutMs: number;
  /** A request that a user waits for is sent before background requests. */
  isInteractive: boolean;
}

/** Resolves to null on any failure. */
export type ModelClient = <Output>(request: ModelRequest<Output>) => Promise<Output | null>;

export const MAX_CONCURRENT_REQUESTS = 4;
const MAX_QUEUED_REQUESTS = 200;
const DEFAULT_RETRY_AFTER_SECONDS = 10;
const MAX_RETRY_AFTER_SECONDS = 300;

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});
const retryAfterSchema = z.coerce.number().positive().catch(DEFAULT_RETRY_AFTER_SECONDS);

/** A client for the OpenAI chat completions API with bounded time, concurrency and queue length. */
export function createModelClient(config: ModelConfig, logger: Pick<Logger, 'warn'>): ModelClient {
  const url = `${config.baseUrl.replace(/\/+$/, '')}/chat/completions`;
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  let rateLimitedUntilMs = 0;

  async function fetchCompletion<Output>(request: ModelRequest<Output>, signal: AbortSignal) {
    if (Date.now() < rateLimitedUntilMs) return null;
    const response = await fetch(url, {
      method: 'POST',
      signal,
      headers: {
        'content-type': 'application/json',
        ...(config.apiKey && { authorization: `Bearer ${config.apiKey}` }),
      },
      body: JSON.stringify({
        model: config.model,
        response_format: { type: 'json_object' },
        messages: [
          { role: 'system', content: request.instructions },
          { role: 'user', content: JSON.stringify(request.input) },
        ],
      }),
    });
    if (response.status === 429) {
      const retryAfterSeconds = retryAfterSchema.parse(response.headers.get('retry-after'));
      rateLimitedUntilMs = Date.now() + Math.min(retryAfterSeconds, MAX_RETRY_AFTER_SECONDS) * 1000;
    }
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`POST /chat/completions returned status ${response.status}`);
    }
    const { content } = completionSchema.parse(await response.json()).choices[0].message;
    return request.outputSchema.parse(JSON.parse(content));
  }

  return async (request) => {
    if (!request.isInteractive && queue.size >= MAX_QUEUED_REQUESTS) return null;
    const signal = AbortSignal.timeout(request.timeoutMs);
    try {
      const priority = request.isInteractive ? 1 : 0;
      return await queue.add(() => fetchCompletion(request, signal), { signal, priority });
    } catch (error) {
      // The message of a SyntaxError quotes the reply, which can contain the text of a private post.
      const reason = error instanceof SyntaxError ? 'the reply is not JSON' : String(error);
      logger.warn({ reason }, 'Request to LLM_BASE_URL failed');
      return null;
    }
  };
}
