import { readFile, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { IRoute, Request, Response } from 'express';
import multer from 'multer';
import PQueue from 'p-queue';
import { createFieldProblem, Problem } from './problem.js';

export const MEGABYTE = 1024 * 1024;

/** Uploads wait on disk and only this many per route are in memory, so memory does not grow with their number. */
const HANDLER_CONCURRENCY = 2;

/** One queue per route, so that a photo never waits for an import. */
const handlerQueues = new Map<string, PQueue>();

function getHandlerQueue(routePath: string): PQueue {
  const queue = handlerQueues.get(routePath) ?? new PQueue({ concurrency: HANDLER_CONCURRENCY });
  handlerQueues.set(routePath, queue);
  return queue;
}

export function createStorageProblem(cause: unknown): Problem {
  return new Problem({
    status: 503,
    code: 'storage_unavailable',
    detail: 'The server cannot write the file to its disk.',
    message: {
      en: "We can't save files right now. Try again later.",
      ko: '지금은 파일을 저장할 수 없어요. 나중에 다시 시도해 주세요.',
      ja: '現在ファイルを保存できません。しばらくしてからもう一度お試しください。',
    },
    cause,
  });
}

function createMissingFileProblem(): Problem {
  return createFieldProblem(
    'file',
    'The body must be multipart/form-data with exactly one file part, named "file".',
    {
      en: "The file didn't arrive. Try again.",
      ko: '파일이 전송되지 않았어요. 다시 시도해 주세요.',
      ja: 'ファイルを受信できませんでした。もう一度お試しください。',
    },
  );
}

function createFileSizeProblem(maxBytes: number): Problem {
  const size = `${maxBytes / MEGABYTE} MB`;
  return new Problem({
    status: 413,
    code: 'file_too_large',
    detail: `The file exceeds ${maxBytes} bytes.`,
    message: {
      en: `Choose a file of up to ${size}.`,
      ko: `${size} 이하의 파일을 선택해 주세요.`,
      ja: `${size} 以下のファイルを選んでください。`,
    },
  });
}

/** Writes the multipart part `file` to the system's temporary directory. */
async function receiveFile(request: Request, response: Response, maxBytes: number) {
  // multer reads the whole body before it reports a limit. The margin is for the multipart framing.
  if (Number(request.headers['content-length']) > maxBytes + MEGABYTE) throw createFileSizeProblem(maxBytes);
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const parser = multer({ storage: multer.diskStorage({}), limits, defParamCharset: 'utf8' });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === 'LIMIT_FILE_SIZE') throw createFileSizeProblem(maxBytes);
    throw syscall === 'open' || syscall === 'write'
      ? createStorageProblem(error)
      : createMissingFileProblem();
  }
  return getUploadedFile(request);
}

/** Receives the multipart part `file`, and runs `handler` while `getUploadedFile` holds its content. */
export async function withUpload<Result>(
  request: Request,
  response: Response,
  maxBytes: number,
  handler: () => Promise<Result>,
): Promise<Result> {
  const file = await receiveFile(request, response, maxBytes);
  try {
    return await getHandlerQueue((request.route as IRoute).path).add(async () => {
      // A copy, because multer keeps `file` for as long as the connection stays open.
      request.file = { ...file, buffer: await readFile(file.path) };
      return handler();
    });
  } finally {
    delete request.file;
    await rm(file.path, { force: true });
  }
}

export function getUploadedFile(request: Request): Express.Multer.File {
  if (!request.file) throw createMissingFileProblem();
  return request.file;
}
