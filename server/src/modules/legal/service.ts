import type { Config } from '../../config.js';
import type { Language } from '../../language.js';
import { CREDITS } from './credits.js';
import { PRIVACY } from './privacy.js';
import type { DocumentSource, LegalDocument, LegalDocumentId, SectionSource } from './schemas.js';
import { TERMS } from './terms.js';

export const DOCUMENTS: Record<LegalDocumentId, DocumentSource> = {
  terms: TERMS,
  privacy: PRIVACY,
  credits: CREDITS,
};

function createContactSection(email: string): SectionSource {
  return {
    title: { en: 'Contact', ko: '문의', ja: 'お問い合わせ' },
    paragraphs: [
      {
        en: 'Write to us with a question, a correction or a request about your data.',
        ko: '궁금한 점, 정정 요청, 내 데이터에 관한 요청은 이메일로 보내 주세요.',
        ja: 'ご質問、訂正のご依頼、データに関するご請求はメールでお寄せください。',
      },
    ],
    links: [{ label: email, url: `mailto:${email}` }],
  };
}

export function getLegalDocument(
  { PUBLIC_URL, SUPPORT_EMAIL }: Config,
  id: LegalDocumentId,
  language: Language,
): LegalDocument {
  const source = DOCUMENTS[id];
  const sections = SUPPORT_EMAIL
    ? [...source.sections, createContactSection(SUPPORT_EMAIL)]
    : source.sections;
  return {
    title: source.title[language],
    summary: source.summary[language],
    updatedOn: source.updatedOn,
    sections: sections.map(({ title, paragraphs, links = [] }) => ({
      title: title[language],
      paragraphs: paragraphs.map((paragraph) => paragraph[language]),
      links: links.map(({ label, url }) => ({
        label: typeof label === 'string' ? label : label[language],
        url: url.startsWith('/') ? `${PUBLIC_URL}${url}?lang=${language}` : url,
      })),
    })),
  };
}
