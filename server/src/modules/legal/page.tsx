import type { Response } from 'express';
import type { Config } from '../../config.js';
import type { LabelMap, Language } from '../../language.js';
import { sendPage } from '../../web/page.js';
import type { LegalDocumentId } from './schemas.js';
import { DOCUMENTS, getLegalDocument } from './service.js';

const UPDATED_LABEL: LabelMap = { en: 'Last updated', ko: '최종 수정일', ja: '最終更新日' };

const STYLES = `
article { display: grid; gap: 28px; max-width: 680px; margin: 24px auto 0; }
article header, article section { display: grid; gap: 10px; }
article p { line-height: 24px; }
.summary { color: var(--secondary-text); }
.links { display: flex; flex-wrap: wrap; gap: 0 20px; }
.links a { padding: 11px 0; font-weight: 600; }
`;

export function sendLegalPage(
  response: Response,
  config: Config,
  id: LegalDocumentId,
  language: Language,
): void {
  const document = getLegalDocument(config, id, language);
  const date = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' }).format(
    new Date(document.updatedOn),
  );
  const otherDocuments = Object.entries(DOCUMENTS).filter(([otherId]) => otherId !== id);
  const content = (
    <article>
      <header>
        <h1>{document.title}</h1>
        <p className="caption">{`${UPDATED_LABEL[language]}: ${date}`}</p>
        <p className="summary">{document.summary}</p>
      </header>
      {document.sections.map(({ title, paragraphs, links }) => (
        <section key={title}>
          <h2>{title}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
          {links.length > 0 && (
            <div className="links">
              {links.map(({ label, url }) => (
                <a key={url} href={url}>
                  {label}
                </a>
              ))}
            </div>
          )}
        </section>
      ))}
      <nav className="links">
        {otherDocuments.map(([otherId, { title }]) => (
          <a key={otherId} href={`/legal/${otherId}?lang=${language}`}>
            {title[language]}
          </a>
        ))}
      </nav>
    </article>
  );
  sendPage(response, { language, title: document.title, content, styles: STYLES });
}
