import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { createFieldProblem, Problem } from './problem.js';

export const MEGABYTE = 1024 * 1024;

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

/** Buffers the multipart part `file` in memory, for `getUploadedFile`. */
export async function receiveUpload(request: Request, response: Response, maxBytes: number): Promise<void> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? createFileSizeProblem(maxBytes) : createMissingFileProblem();
  }
}

export function getUploadedFile(request: Request): Express.Multer.File {
  if (!request.file) throw createMissingFileProblem();
  return request.file;
}
