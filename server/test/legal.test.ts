import { describe, expect, it } from 'vitest';
import { getLegalDocument } from '../src/modules/legal/service.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('legal documents', () => {
  it.each([
    ['terms', 'en', 'Terms of use'],
    ['privacy', 'ko', '개인정보 처리방침'],
    ['credits', 'ja', 'データの出典とライセンス'],
  ])('serves %s in %s to a visitor, with the same text on the web', async (id, lang, expectedTitle) => {
    const { body } = await server.visitor
      .get(`/legal-documents/${id}`)
      .set('Accept-Language', lang)
      .expect(200);
    const page = await server.visitor.get(`/legal/${id}`).query({ lang }).expect(200);

    expect(body.title).toBe(expectedTitle);
    for (const paragraph of body.sections.flatMap(({ paragraphs }) => paragraphs)) {
      expect(page.text).toContain(paragraph);
    }
  });

  it('links the privacy policy to the deletion page', async () => {
    const page = await server.visitor.get('/legal/privacy').expect(200);

    expect(page.text).toContain('href="https://platepin.example/account-deletion?lang=en"');
  });

  it('ends with the support address when one is set', () => {
    const { sections } = getLegalDocument(
      { ...server.config, SUPPORT_EMAIL: 'help@example.com' },
      'privacy',
      'en',
    );

    expect(sections.at(-1).links).toEqual([{ label: 'help@example.com', url: 'mailto:help@example.com' }]);
  });

  it('gives the app no support address when none is set', async () => {
    const { client } = await createMember(server);

    await client.get('/support-contact').expect(200, { email: null });
  });
});
