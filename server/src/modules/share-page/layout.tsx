import type { Response } from 'express';
import type { ComponentChildren } from 'preact';
import type { Config } from '../../config.js';
import type { Language } from '../../language.js';
import { sendNoticePage } from '../../web/notice-page.js';
import { OpenInAppLink } from '../../web/open-in-app-link.js';
import { sendPage } from '../../web/page.js';
import type { OpenLink } from '../share-links/access.js';
import { mapSharedOwner } from '../share-links/mapper.js';
import { LINK_UNAVAILABLE_MESSAGE } from '../share-links/problems.js';
import { getShareUrl } from '../share-links/service.js';
import { MESSAGES } from './messages.js';
import { SHARE_PAGE_STYLES } from './styles.js';

const OPEN_GRAPH_LOCALES = { en: 'en_GB', ko: 'ko_KR', ja: 'ja_JP' };

export interface PageContext {
  response: Response;
  config: Config;
  link: OpenLink;
  language: Language;
}

interface SharePageOptions {
  title: string;
  summary: string;
  /** Set on the page of a route. */
  routeId?: string;
  introduction: ComponentChildren;
  listing: ComponentChildren;
}

export function sendSharePage(
  { response, config, link, language }: PageContext,
  { title, summary, routeId, introduction, listing }: SharePageOptions,
): void {
  const { avatarUrl, displayName } = mapSharedOwner(link);
  const query = routeId && !link.routeId ? `?route=${routeId}` : '';
  const openGraph = {
    type: 'website',
    site_name: 'Platepin',
    locale: OPEN_GRAPH_LOCALES[language],
    title,
    description: summary,
    url: getShareUrl(config, link.token) + query,
    image: `${config.PUBLIC_URL}/shared/${link.token}/preview.png${query}`,
    'image:width': '1200',
    'image:height': '630',
  };
  sendPage(response, {
    language,
    title,
    styles: SHARE_PAGE_STYLES,
    head: (
      <>
        {Object.entries(openGraph).map(([name, content]) => (
          <meta key={name} property={`og:${name}`} content={content} />
        ))}
        <meta name="twitter:card" content="summary_large_image" />
      </>
    ),
    headerAction: <OpenInAppLink path={`s/${link.token}${query}`} language={language} />,
    content: (
      <div className="shared">
        <div className="introduction">
          <div className="owner">
            {avatarUrl ? (
              <img className="avatar" src={avatarUrl} alt="" />
            ) : (
              <span className="avatar" aria-hidden="true">
                {[...displayName][0]}
              </span>
            )}
            <div>
              <h1>{title}</h1>
              <p className="summary">{summary}</p>
            </div>
          </div>
          {introduction}
        </div>
        <div className="listing">{listing}</div>
      </div>
    ),
  });
}

export function sendUnavailablePage(response: Response, language: Language): void {
  const title = LINK_UNAVAILABLE_MESSAGE[language];
  sendNoticePage(response, { language, title, message: MESSAGES[language].unavailableHint });
}
