import type { Database } from '../../database/connection.js';
import { getPageHref } from '../../web/page.js';
import { getRegion } from '../regions/catalog.js';
import type { Route } from '../routes/schemas.js';
import { findPinRows, listSharedRoutes, loadPins, type PinRow } from '../share-links/content.js';
import { formatRouteSummary, joinMetadata } from './format.js';
import { type PageContext, sendSharePage } from './layout.js';
import { MESSAGES } from './messages.js';
import { Overview } from './overview.js';
import { PlaceCard, PlaceCredits } from './place-card.js';

const PINS_PER_PAGE = 40;
const SUMMARY_REGION_COUNT = 3;
const EXPANDED_ROUTE_COUNT = 3;

/** The regions that have pins, the fullest first. */
function countRegionPins(rows: PinRow[]) {
  const pinCounts = new Map<string, number>();
  for (const { regionId } of rows) pinCounts.set(regionId, (pinCounts.get(regionId) ?? 0) + 1);
  return [...pinCounts]
    .map(([id, pinCount]) => ({ ...getRegion(id), pinCount }))
    .sort((a, b) => b.pinCount - a.pinCount);
}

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

function Pager({
  context: { response, language },
  page,
  pageCount,
}: {
  context: PageContext;
  page: number;
  pageCount: number;
}) {
  const messages = MESSAGES[language];
  const renderLink = (targetPage: number, label: string) => (
    <a className="button secondary" href={`${getPageHref(response, { page: String(targetPage) })}#places`}>
      {label}
    </a>
  );
  return (
    <div className="pager">
      {page > 1 && renderLink(page - 1, messages.previousPage)}
      <span className="caption">{messages.formatPagePosition(page, pageCount)}</span>
      {page < pageCount && renderLink(page + 1, messages.nextPage)}
    </div>
  );
}

/** The overview draws every pin of the selected region, while the list loads one page of them. */
export async function sendMapPage(
  database: Database,
  context: PageContext,
  query: { page?: number; region?: string },
): Promise<void> {
  const { response, link, language } = context;
  const messages = MESSAGES[language];
  const allRows = await findPinRows(database, link);
  const regions = countRegionPins(allRows);
  const selectedRegionId = regions.find(({ id }) => id === query.region)?.id;
  const rows = allRows.filter(({ regionId }) => !selectedRegionId || regionId === selectedRegionId);
  const pageCount = Math.max(1, Math.ceil(rows.length / PINS_PER_PAGE));
  const page = Math.min(query.page ?? 1, pageCount);
  const pins = await loadPins(database, link, rows.slice((page - 1) * PINS_PER_PAGE, page * PINS_PER_PAGE));
  const routes = await listSharedRoutes(database, link);

  const renderRegionLink = (regionId: string | undefined, label: string) => (
    <a
      key={regionId}
      href={getPageHref(response, { region: regionId, page: undefined })}
      aria-current={regionId === selectedRegionId || undefined}
    >
      {label}
    </a>
  );
  sendSharePage(context, {
    title: messages.formatMapTitle(link.owner.displayName),
    summary: joinMetadata(
      messages.formatPlaceCount(allRows.length),
      ...regions.slice(0, SUMMARY_REGION_COUNT).map(({ names }) => names[language]),
    ),
    introduction: (
      <>
        <Overview places={rows} isRoute={false} language={language} />
        {regions.length > 1 && (
          <nav className="chips">
            {renderRegionLink(undefined, messages.allPlaces)}
            {regions.map(({ id, names, pinCount }) => renderRegionLink(id, `${names[language]} ${pinCount}`))}
          </nav>
        )}
      </>
    ),
    listing: (
      <>
        {routes.length > 0 && <RouteLinks context={context} routes={routes} />}
        <section id="places">
          <h2>{messages.places}</h2>
          {pins.length === 0 && <p className="summary">{messages.empty}</p>}
          <ul className="places">
            {pins.map((pin) => (
              <li key={pin.place.id}>
                <PlaceCard visit={pin} language={language} />
              </li>
            ))}
          </ul>
          {pageCount > 1 && <Pager context={context} page={page} pageCount={pageCount} />}
          <PlaceCredits places={pins.map(({ place }) => place)} language={language} />
        </section>
      </>
    ),
  });
}
