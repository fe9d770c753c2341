import type { InferResult } from 'kysely';
import type { Database } from '../../database/connection.js';
import { publishEvents } from '../../database/events.js';
import type { Language } from '../../language.js';
import { formatNamePair } from '../places/name-pair.js';
import type { ChatSubject } from './schemas.js';

/** Chats with the meetup or crew that owns each, for `mapSubject`. */
export function selectChats(database: Database) {
  return database
    .selectFrom('chats')
    .leftJoin('meetups', 'meetups.chatId', 'chats.id')
    .leftJoin('places', 'places.id', 'meetups.placeId')
    .leftJoin('crews', 'crews.chatId', 'chats.id')
    .select([
      'chats.id',
      'meetups.id as meetupId',
      'places.nameOriginal',
      'places.nameTranslations',
      'crews.id as crewId',
      'crews.name as crewName',
    ]);
}

type ChatRow = InferResult<ReturnType<typeof selectChats>>[number];

export function mapSubject(row: ChatRow, language: Language): ChatSubject | null {
  const { meetupId, nameOriginal, nameTranslations, crewId, crewName } = row;
  if (meetupId && nameOriginal && nameTranslations) {
    return {
      type: 'meetup',
      id: meetupId,
      name: formatNamePair({ nameOriginal, nameTranslations }, language),
    };
  }
  return crewId && crewName ? { type: 'crew', id: crewId, name: crewName } : null;
}

/** After the commit, the apps of the chat's members and of `affectedUserId` load the meetup or crew again. */
export function publishSubjectChange(
  transaction: Database,
  subjectType: ChatSubject['type'],
  { id, chatId }: { id: string; chatId: string },
  affectedUserId?: string,
): Promise<void> {
  return publishEvents(transaction, [
    { type: 'subject_change', chatId, subjectType, subjectId: id, affectedUserId },
  ]);
}
