import type { Request, Response } from 'express';
import type { Problem } from '../http/problem.js';
import { getLanguage } from '../http/request.js';
import type { LabelMap } from '../language.js';
import { sendNoticePage } from './notice-page.js';
import { pageQuerySchema } from './page.js';

const BROKEN_LINK_STATUSES = [404, 410, 422];

const BROKEN_LINK_TITLE: LabelMap = {
  en: 'This link doesn’t work',
  ko: '열 수 없는 링크예요',
  ja: 'このリンクは開けません',
};

const BROKEN_LINK_MESSAGE: LabelMap = {
  en: 'It may be cut short or out of date. Check that you copied all of it, or ask the sender for a new one.',
  ko: '주소가 잘렸거나 오래된 링크일 수 있어요. 끝까지 복사했는지 확인하거나, 보낸 사람에게 새 링크를 요청해 보세요.',
  ja: 'URLが途中で切れているか、古い可能性があります。最後までコピーしたか確認するか、新しいリンクを送ってもらってください。',
};

const FAILURE_TITLE: LabelMap = {
  en: 'We can’t show this page',
  ko: '페이지를 열 수 없어요',
  ja: 'ページを表示できません',
};

/** Writes `problem` as a web page, with the status that `response` already has. */
export function sendErrorPage(request: Request, response: Response, problem: Problem): void {
  const language = pageQuerySchema.parse(request.query).lang ?? getLanguage(request);
  const isBrokenLink = request.method === 'GET' && BROKEN_LINK_STATUSES.includes(problem.options.status);
  const title = isBrokenLink ? BROKEN_LINK_TITLE : FAILURE_TITLE;
  const message = isBrokenLink ? BROKEN_LINK_MESSAGE : problem.options.message;
  sendNoticePage(response, { language, title: title[language], message: message[language] });
}
