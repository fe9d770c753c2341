import { getPageHref } from '../../web/page.js';
import type { Route } from '../routes/schemas.js';
import { tags } from '../tags/catalog.js';
import { formatDistance, formatRouteSummary, joinMetadata } from './format.js';
import { type PageContext, sendSharePage } from './layout.js';
import { MESSAGES } from './messages.js';
import { getRouteOverview, Overview } from './overview.js';
import { PlaceCard, PlaceCredits } from './place-card.js';

export function sendRoutePage(context: PageContext, route: Route): void {
  const { response, link, language } = context;
  const messages = MESSAGES[language];
  const places = route.stops.map(({ place }) => place);
  const routeTags = tags.filter(({ id }) => route.tagIds.includes(id));

  sendSharePage(context, {
    title: route.title,
    summary: joinMetadata(
      messages.formatRouteOwner(route.owner.displayName),
      formatRouteSummary(route, language),
    ),
    routeId: route.id,
    introduction: (
      <>
        {route.description && <p className="description">{route.description}</p>}
        {routeTags.length > 0 && (
          <ul className="chips">
            {routeTags.map(({ id, labels }) => (
              <li key={id}>{labels[language]}</li>
            ))}
          </ul>
        )}
        <Overview {...getRouteOverview(route)} language={language} />
        {!link.routeId && (
          <a className="back" href={getPageHref(response, { route: undefined })}>
            ← {messages.formatMapTitle(route.owner.displayName)}
          </a>
        )}
      </>
    ),
    listing: (
      <section>
        <h2>{messages.places}</h2>
        {places.length === 0 && <p className="summary">{messages.empty}</p>}
        <ol className="stops">
          {route.stops.map((stop, index) => {
            const nextStop = route.stops[index + 1];
            return (
              <li key={stop.placeId}>
                <PlaceCard visit={stop} language={language} />
                {nextStop && <p className="caption leg">↓ {formatDistance(nextStop.legDistanceM)}</p>}
              </li>
            );
          })}
        </ol>
        <PlaceCredits places={places} language={language} />
      </section>
    ),
  });
}
