/** Server-rendered pages. JSX escapes all text and attributes, and no page runs a script. */
import { createHash } from 'node:crypto';
import type { Response } from 'express';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { z } from 'zod';
import { type LabelMap, type Language, LANGUAGES, languageSchema } from '../language.js';
import { Logo } from './logo.js';
import { BASE_STYLES } from './styles.js';

const LANGUAGE_NAMES: LabelMap = { en: 'English', ko: '한국어', ja: '日本語' };
const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(renderToString(<Logo size={32} />))}`;

/** `?lang=`, which the footer's links set and which outranks `Accept-Language`. */
export const pageQuerySchema = z.object({ lang: languageSchema.optional().catch(undefined) });

interface PageOptions {
  language: Language;
  title: string;
  content: ComponentChildren;
  head?: ComponentChildren;
  /** Shown opposite the logo. */
  headerAction?: ComponentChildren;
  /** Constant CSS, which is not escaped. The policy blocks `style` attributes. */
  styles?: string;
}

/** A relative link to the requested page, with `changes` applied to its query string. */
export function getPageHref({ req }: Response, changes: Record<string, string | undefined>): string {
  const query = new URLSearchParams(req.url.split('?')[1]);
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) query.delete(name);
    else query.set(name, value);
  }
  return `?${query}`;
}

function getContentSecurityPolicy(css: string): string {
  return [
    "default-src 'none'",
    "img-src 'self' data:",
    `style-src 'sha256-${createHash('sha256').update(css).digest('base64')}'`,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Writes a page, with the status that `response` already has. Declare its route with `contentType: 'text/html'`. */
export function sendPage(
  response: Response,
  { language, title, content, head, headerAction, styles = '' }: PageOptions,
): void {
  const css = BASE_STYLES + styles;
  const html = renderToString(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Platepin`}</title>
        <link rel="icon" href={FAVICON_URL} />
        {head}
        <style dangerouslySetInnerHTML={{ __html: css }} />
      </head>
      <body>
        <header className="site-header">
          <span className="brand">
            <Logo size={30} />
            Platepin
          </span>
          {headerAction}
        </header>
        <main>{content}</main>
        <footer className="site-footer">
          {LANGUAGES.map((lang) => (
            <a
              key={lang}
              href={getPageHref(response, { lang })}
              lang={lang}
              aria-current={lang === language || undefined}
            >
              {LANGUAGE_NAMES[lang]}
            </a>
          ))}
        </footer>
      </body>
    </html>,
  );
  response
    .set('Content-Security-Policy', getContentSecurityPolicy(css))
    .vary('Accept-Language')
    .type('html')
    .send(`<!doctype html>${html}`);
}
