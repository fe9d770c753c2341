import type { Language } from '../../language.js';
import { categories } from '../categories/catalog.js';
import type { Place } from '../places/schemas.js';
import type { SharedPin } from '../share-links/schemas.js';
import { getDirectionsLinks } from './directions.js';
import { joinMetadata } from './format.js';
import { MESSAGES } from './messages.js';

const MAX_RATING = 5;

function formatArea({ region, district }: Place, language: Language): string {
  const areas = [...new Set([region.names[language], district?.[language]])].filter(Boolean);
  return language === 'en' ? areas.reverse().join(', ') : areas.join(' ');
}

interface PlaceCardProps {
  visit: Pick<SharedPin, 'place' | 'dishes' | 'rating' | 'photo'> & { visitCount?: number };
  language: Language;
}

export function PlaceCard({
  visit: { place, dishes, rating, photo, visitCount = 1 },
  language,
}: PlaceCardProps) {
  const messages = MESSAGES[language];
  const translation = place.nameTranslations[language];
  const category = categories.find(({ id }) => id === place.categoryIds[0]);
  return (
    <article className="place">
      {photo ? (
        <a href={photo.url} className="thumbnail">
          <img src={photo.thumbnailUrl} alt={place.nameOriginal} loading="lazy" />
        </a>
      ) : (
        <span className="thumbnail artwork">
          <img src={`/categories/${category?.id ?? 'restaurant'}/artwork`} alt="" loading="lazy" />
        </span>
      )}
      <div>
        <h3>
          <bdi>{place.nameOriginal}</bdi>
          {translation && translation !== place.nameOriginal && <span> · {translation}</span>}
        </h3>
        <p className="caption">
          {joinMetadata(
            place.isClosed && messages.closed,
            category?.labels[language],
            formatArea(place, language),
            visitCount > 1 && messages.formatVisitCount(visitCount),
            place.isApproximate && messages.approximate,
          )}
        </p>
        <p>
          <span className="rating" role="img" aria-label={messages.formatRating(rating)}>
            {'★'.repeat(rating)}
            <span>{'★'.repeat(MAX_RATING - rating)}</span>
          </span>
          {dishes.join(', ')}
        </p>
        <p className="directions" role="group" aria-label={messages.directions}>
          {getDirectionsLinks(place).map(({ provider, url }) => (
            <a key={provider} href={url} rel="noreferrer">
              {messages[provider]}
            </a>
          ))}
        </p>
      </div>
    </article>
  );
}

export function PlaceCredits({ places, language }: { places: Place[]; language: Language }) {
  const hasSource = (source: Place['source']) => places.some((place) => place.source === source);
  return (
    <p className="caption credits">
      {joinMetadata(
        hasSource('openstreetmap') && '© OpenStreetMap contributors',
        hasSource('semas') && MESSAGES[language].semasCredit,
      )}
    </p>
  );
}
