import type { ErrorRequestHandler, Request } from 'express';
import { isDatabaseUnavailable, isConcurrentDeletion } from '../database/connection.js';
import { sendErrorPage } from '../web/error-page.js';
import { createNotFoundProblem, Problem } from './problem.js';
import { getBearerToken, getLanguage } from './request.js';

export function convertToProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (isConcurrentDeletion(error)) return createNotFoundProblem('referenced resource');

  // Express and its body parser mark the client's errors with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new Problem({
      status,
      code: 'body_too_large',
      detail: 'The request body exceeds the size limit.',
      message: {
        en: "That's too much to send at once.",
        ko: '내용이 너무 커요.',
        ja: '内容が大きすぎます。',
      },
    });
  }
  if (status < 500) {
    return new Problem({
      status: 422,
      code: 'malformed_request',
      detail: 'The URL, a header or the JSON body cannot be parsed.',
      message: {
        en: "We couldn't read that request.",
        ko: '요청을 읽을 수 없어요.',
        ja: 'リクエストを読み取れませんでした。',
      },
    });
  }
  const message = {
    en: 'Something went wrong on our side. Try again in a moment.',
    ko: '서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    ja: 'サーバーで問題が発生しました。しばらくしてからもう一度お試しください。',
  };
  return isDatabaseUnavailable(error)
    ? new Problem({
        status: 503,
        code: 'unavailable',
        detail: 'The database is unavailable.',
        message,
        cause: error,
      })
    : new Problem({
        status: 500,
        code: 'internal_error',
        detail: 'Unexpected server error.',
        message,
        cause: error,
      });
}

/** Some HTTP libraries also prefer HTML by default, but a navigation has neither a session nor a JSON body. */
function isBrowserNavigation(request: Request): boolean {
  const prefersHtml = request.accepts('json', 'application/problem+json', 'html') === 'html';
  return prefersHtml && !getBearerToken(request) && !request.is('json');
}

export const handleError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) return next(error);

  const problem = convertToProblem(error);
  const { status, retryAfterSeconds } = problem.options;
  // The request logger reports `response.err`.
  if (problem.cause instanceof Error) response.err = problem.cause;
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).vary('Accept');
  if (isBrowserNavigation(request)) sendErrorPage(request, response, problem);
  else response.type('application/problem+json').json(problem.toResponseBody(getLanguage(request)));
};
