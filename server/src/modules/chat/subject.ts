import type { Database } from '../../database/connection.js';
import type { Language } from '../../language.js';
import { formatNamePair } from '../places/name-pair.js';
import type { Chat } from './schemas.js';

/** The meetup or crew that owns the chat. */
export async function findChatSubject(
  database: Database,
  chatId: string,
  language: Language,
): Promise<Chat['subject']> {
  const meetup = await database
    .selectFrom('meetups')
    .innerJoin('places', 'places.id', 'meetups.placeId')
    .select(['meetups.id', 'nameOriginal', 'nameTranslations'])
    .where('chatId', '=', chatId)
    .executeTakeFirst();
  if (meetup) return { type: 'meetup', id: meetup.id, name: formatNamePair(meetup, language) };
  const crew = await database
    .selectFrom('crews')
    .select(['id', 'name'])
    .where('chatId', '=', chatId)
    .executeTakeFirst();
  return crew ? { type: 'crew', id: crew.id, name: crew.name } : null;
}
