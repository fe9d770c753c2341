import { z } from 'zod';
import type { LabelMap, Language } from '../language.js';

export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string().meta({ description: 'Stable identifier of the cause.' }),
    detail: z.string().meta({ description: 'Technical English, for developers.' }),
    message: z.string().meta({ description: "For the user, in the request's language." }),
    errors: z
      .record(z.string(), z.string())
      .optional()
      .meta({ description: 'A message for the user per invalid field, keyed by dotted path.' }),
    photoKeys: z
      .array(z.string())
      .optional()
      .meta({ description: 'With code `photo_unavailable`: the keys to upload again.' }),
  })
  .meta({ id: 'Problem' });

interface ProblemOptions {
  status: number;
  code: string;
  detail: string;
  message: LabelMap;
  errors?: Record<string, LabelMap>;
  photoKeys?: string[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An error that the client receives as `application/problem+json`. Modules define theirs in `problems.ts`. */
export class Problem extends Error {
  constructor(readonly options: ProblemOptions) {
    super(options.detail, { cause: options.cause });
  }

  toResponseBody(language: Language): z.infer<typeof problemSchema> {
    const { status, code, detail, message, errors, photoKeys } = this.options;
    return {
      status,
      code,
      detail,
      message: message[language],
      errors:
        errors && Object.fromEntries(Object.entries(errors).map(([field, text]) => [field, text[language]])),
      photoKeys,
    };
  }
}

/** 404. A resource that the viewer may not see gets the same response as one that does not exist. */
export function createNotFoundProblem(resourceName: string): Problem {
  return new Problem({
    status: 404,
    code: 'not_found',
    detail: `The ${resourceName} does not exist or is not visible to the caller.`,
    message: {
      en: "This isn't available. It may have been removed.",
      ko: '찾을 수 없어요. 삭제되었을 수 있어요.',
      ja: '見つかりません。削除された可能性があります。',
    },
  });
}

/** 403, for a resource that the viewer may see but not change. */
export function createForbiddenProblem(detail: string): Problem {
  return new Problem({
    status: 403,
    code: 'forbidden',
    detail,
    message: {
      en: "You don't have permission to do that.",
      ko: '권한이 없어요.',
      ja: 'この操作を行う権限がありません。',
    },
  });
}

/** 422, for a rule about one field that its schema cannot check. */
export function createFieldProblem(field: string, detail: string, message: LabelMap): Problem {
  return new Problem({ status: 422, code: 'invalid_request', detail, message, errors: { [field]: message } });
}
