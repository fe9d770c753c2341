import { z } from 'zod';
import type { LabelMap } from '../../language.js';

export const legalDocumentIdSchema = z.enum(['terms', 'privacy', 'credits']).meta({ id: 'LegalDocumentId' });
export type LegalDocumentId = z.infer<typeof legalDocumentIdSchema>;

const linkSchema = z.object({ label: z.string(), url: z.string() });

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    summary: z.string(),
    updatedOn: z.iso.date(),
    sections: z.array(
      z.object({ title: z.string(), paragraphs: z.array(z.string()), links: z.array(linkSchema) }),
    ),
  })
  .meta({ id: 'LegalDocument' });
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

export const supportContactSchema = z
  .object({ email: z.string().nullable().meta({ description: 'Null when `SUPPORT_EMAIL` is not set.' }) })
  .meta({ id: 'SupportContact' });

/** Each paragraph holds all three languages, so that a change cannot miss one. */
export interface SectionSource {
  title: LabelMap;
  paragraphs: LabelMap[];
  /** A `url` that starts with a slash is a page of this server. */
  links?: { label: LabelMap | string; url: string }[];
}

export interface DocumentSource {
  title: LabelMap;
  summary: LabelMap;
  updatedOn: string;
  sections: SectionSource[];
}
