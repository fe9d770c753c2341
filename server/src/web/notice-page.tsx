import type { Response } from 'express';
import type { ComponentChildren } from 'preact';
import type { Language } from '../language.js';
import { sendPage } from './page.js';

interface NoticeOptions {
  language: Language;
  title: string;
  message: string;
  action?: ComponentChildren;
}

/** A page that holds one message, and that search engines do not index. */
export function sendNoticePage(
  response: Response,
  { language, title, message, action }: NoticeOptions,
): void {
  const content = (
    <div className="notice">
      <h1>{title}</h1>
      <p>{message}</p>
      {action}
    </div>
  );
  sendPage(response, { language, title, head: <meta name="robots" content="noindex" />, content });
}
