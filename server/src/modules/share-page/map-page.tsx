import type { Database } from '../../database/connection.js';
import { getPageHref } from '../../web/page.js';
import { getRegion } from '../regions/catalog.js';
import type { Route } from '../routes/schemas.js';
import { listSharedRoutes } from '../share-links/content.js';
import { countPinsByRegion, hasPinInRegion, listPins } from '../share-links/pins.js';
import type { SharedContentQuery } from '../share-links/schemas.js';
import { formatRouteSummary, joinMetadata } from './format.js';
import { type PageContext, sendSharePage } from './layout.js';
import { MESSAGES } from './messages.js';
import { Overview } from './overview.js';
import { findPinGroups } from './pin-groups.js';
import { PlaceCard, PlaceCredits } from './place-card.js';

const PINS_PER_PAGE = 40;
const SUMMARY_REGION_COUNT = 3;
const EXPANDED_ROUTE_COUNT = 3;

function RouteLinks({ context: { response, language }, routes }: { context: PageContext; routes: Route[] }) {
  const links = routes.map((route) => (
    <a key={route.id} className="route" href={getPageHref(response, { route: route.id })}>
      <h3>{route.title}</h3>
      <p className="caption">{formatRouteSummary(route, language)}</p>
    </a>
  ));
  return (
    <section>
      <h2>{MESSAGES[language].routes}</h2>
      {links.slice(0, EXPANDED_ROUTE_COUNT)}
      {links.length > EXPANDED_ROUTE_COUNT && (
        <details>
          <summary>{MESSAGES[language].moreRoutes}</summary>
          {links.slice(EXPANDED_ROUTE_COUNT)}
        </details>
      )}
    </section>
  );
}

function Pager(props: { context: PageContext; isFirstPage: boolean; nextCursor: string | null }) {
  const { response, language } = props.context;
  const renderLink = (cursor: string | undefined, label: string) => (
    <a className="button secondary" href={`${getPageHref(response, { cursor })}#places`}>
      {label}
    </a>
  );
  return (
    <div className="pager">
      {!props.isFirstPage && renderLink(undefined, MESSAGES[language].firstPage)}
      {props.nextCursor && renderLink(props.nextCursor, MESSAGES[language].nextPage)}
    </div>
  );
}

/** The overview draws every pin of the selected region, while the list loads one page of them. */
export async function sendMapPage(
  database: Database,
  context: PageContext,
  query: Pick<SharedContentQuery, 'cursor'> & { region?: string },
): Promise<void> {
  const { response, link, language } = context;
  const messages = MESSAGES[language];
  const isRegionSelected = query.region && (await hasPinInRegion(database, link, query.region));
  const selectedRegionId = isRegionSelected ? query.region : undefined;
  const [{ items: pins, nextCursor }, groups, regions, routes] = await Promise.all([
    listPins(database, link, { cursor: query.cursor, limit: PINS_PER_PAGE, regionId: selectedRegionId }),
    findPinGroups(database, link, selectedRegionId),
    countPinsByRegion(database, link),
    listSharedRoutes(database, link),
  ]);
  const totalPinCount = regions.reduce((sum, { pinCount }) => sum + pinCount, 0);

  const getRegionName = (regionId: string) => getRegion(regionId).names[language];
  const renderRegionLink = (regionId: string | undefined, label: string) => (
    <a
      key={regionId}
      href={getPageHref(response, { region: regionId, cursor: undefined })}
      aria-current={regionId === selectedRegionId || undefined}
    >
      {label}
    </a>
  );
  sendSharePage(context, {
    title: messages.formatMapTitle(link.owner.displayName),
    summary: joinMetadata(
      messages.formatPlaceCount(totalPinCount),
      ...regions.slice(0, SUMMARY_REGION_COUNT).map(({ regionId }) => getRegionName(regionId)),
    ),
    introduction: (
      <>
        <Overview groups={groups} isRoute={false} language={language} />
        {regions.length > 1 && (
          <nav className="chips">
            {renderRegionLink(undefined, messages.allPlaces)}
            {regions.map(({ regionId, pinCount }) =>
              renderRegionLink(regionId, `${getRegionName(regionId)} ${pinCount}`),
            )}
          </nav>
        )}
      </>
    ),
    listing: (
      <>
        {routes.length > 0 && <RouteLinks context={context} routes={routes} />}
        <section id="places">
          <h2>{messages.places}</h2>
          {totalPinCount === 0 && <p className="summary">{messages.empty}</p>}
          <ul className="places">
            {pins.map((pin) => (
              <li key={pin.place.id}>
                <PlaceCard visit={pin} language={language} />
              </li>
            ))}
          </ul>
          <Pager context={context} isFirstPage={!query.cursor} nextCursor={nextCursor} />
          <PlaceCredits places={pins.map(({ place }) => place)} language={language} />
        </section>
      </>
    ),
  });
}
