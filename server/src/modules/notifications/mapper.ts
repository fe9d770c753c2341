import type { Language } from '../../language.js';
import { getThumbnailUrl } from '../media/mapper.js';
import { formatNamePair } from '../places/name-pair.js';
import { mapUserSummary } from '../users/mapper.js';
import { KINDS } from './kinds.js';
import type { NotificationRow } from './queries.js';
import type { Notification } from './schemas.js';
import { SUBJECT_LABELS } from './subjects.js';

const MAX_EXCERPT_LENGTH = 120;

function renderTitle({ kind, actor, subjectType }: NotificationRow, language: Language): string {
  // One pass with a function, so that a name holding `{content}` or `$&` stays as typed.
  return KINDS[kind].title[language].replace(/\{actor\}|\{content\}/g, (placeholder) =>
    placeholder === '{actor}' ? (actor?.displayName ?? '') : SUBJECT_LABELS[subjectType][language],
  );
}

function renderBody(row: NotificationRow, language: Language): string {
  if (row.placeName && row.visitDate) {
    const namePair = formatNamePair(
      { nameOriginal: row.placeName, nameTranslations: row.placeNameTranslations ?? {} },
      language,
    );
    const date = new Date(row.visitDate).toLocaleDateString(language, {
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    });
    return `${date} · ${namePair}`;
  }
  const characters = [...(row.excerpt ?? '').replace(/\s+/g, ' ')];
  return (
    characters.slice(0, MAX_EXCERPT_LENGTH).join('') + (characters.length > MAX_EXCERPT_LENGTH ? '…' : '')
  );
}

export function mapNotification(row: NotificationRow, language: Language): Notification {
  const { placeId, visitDate } = row;
  return {
    id: row.id,
    kind: row.kind,
    title: renderTitle(row, language),
    body: renderBody(row, language),
    actor: row.actor && mapUserSummary(row.actor),
    subject: { type: row.subjectType, id: row.subjectId },
    thumbnailUrl: row.photoKey && getThumbnailUrl(row.photoKey),
    meal: placeId && visitDate ? { placeId, visitDate } : null,
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}
