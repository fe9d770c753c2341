export const SHARE_PAGE_STYLES = `
.shared { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; padding-top: 8px; }
.introduction, .listing, section { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; align-content: start; }
.listing { gap: 28px; }
@media (min-width: 860px) {
  .shared { grid-template-columns: minmax(0, 1fr) minmax(0, 1fr); gap: 56px; align-items: start; padding-top: 24px; }
}
@media (min-width: 860px) and (min-height: 720px) { .introduction { position: sticky; top: 24px; } }
.owner { display: flex; align-items: center; gap: 14px; }
.avatar {
  display: grid; flex: none; place-items: center; width: 56px; height: 56px; border-radius: 50%; object-fit: cover;
  background: var(--accent); color: var(--on-accent); font-size: 22px; font-weight: 700;
}
.summary { color: var(--secondary-text); }
.description { white-space: pre-line; }
.back { justify-self: start; padding: 11px 0; font-weight: 600; text-decoration: none; }

.overview { display: block; width: 100%; margin-top: 4px; border: 1px solid var(--border); border-radius: 20px; }
.overview text { font-size: 12px; font-weight: 700; text-anchor: middle; }
.overview .marker text { fill: #fff; dominant-baseline: central; }
.overview .area { fill: var(--text); stroke: var(--surface); stroke-width: 3px; stroke-linejoin: round; paint-order: stroke; }
.overview .scale path { fill: none; stroke: var(--secondary-text); stroke-width: 1.5px; }
.overview .scale text { fill: var(--secondary-text); font-size: 11px; text-anchor: start; }
@media (prefers-color-scheme: dark) {
  .overview .land { fill: #2a2d32; }
  .overview .water { fill: #16232e; }
  .overview .grid { stroke: #363a41; }
}

ol, ul { padding: 0; list-style: none; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips > * { padding: 4px 10px; border-radius: 8px; background: var(--fill); color: var(--secondary-text); font-size: 13px; font-weight: 600; }
nav.chips { flex-wrap: nowrap; overflow-x: auto; }
nav.chips a { flex: none; padding: 11px 16px; border-radius: 22px; color: var(--text); text-decoration: none; }
nav.chips a[aria-current] { background: var(--text); color: var(--surface); }
.route { display: block; padding: 14px 16px; border: 1px solid var(--border); border-radius: 20px; color: inherit; text-decoration: none; }
.route:hover, .route:active { background: var(--fill); }
summary { padding: 11px 0; color: var(--accent); font-weight: 600; cursor: pointer; }
details .route + .route { margin-top: 12px; }

.place { --thumbnail-size: 84px; display: grid; grid-template-columns: var(--thumbnail-size) minmax(0, 1fr); gap: 14px; }
.places li { padding: 14px 0 2px; }
.places li + li { border-top: 1px solid var(--border); }
h3 { font-size: 15px; }
h3 span { color: var(--secondary-text); font-weight: 500; }
.place .caption { margin: 2px 0; }
.thumbnail { display: grid; place-items: center; height: var(--thumbnail-size); border-radius: 14px; background: var(--accent-tint); }
.thumbnail img { width: 100%; aspect-ratio: 1; border-radius: inherit; object-fit: cover; }
.artwork img { width: 62%; border-radius: 0; }
.rating { margin-right: 8px; color: var(--star); white-space: nowrap; }
.rating span { color: var(--border); }
.directions { display: flex; flex-wrap: wrap; column-gap: 12px; }
.directions a { padding: 11px 0; font-size: 13px; font-weight: 600; text-decoration: none; }
.directions a:hover, .directions a:active { text-decoration: underline; }

.stops { counter-reset: stop; }
.stops li { position: relative; padding-left: 40px; counter-increment: stop; }
.stops li::before {
  content: counter(stop); position: absolute; top: 0; left: 0; width: 28px; border-radius: 50%;
  background: var(--accent); color: var(--on-accent); font-size: 13px; line-height: 28px; font-weight: 700; text-align: center;
}
.stops li:not(:last-child)::after { content: ''; position: absolute; top: 34px; bottom: 6px; left: 13px; border-left: 2px dotted var(--secondary-text); }
.leg { padding: 4px 0 20px; }
@media (max-width: 420px) {
  h1 { font-size: 22px; line-height: 29px; }
  .summary { font-size: 13px; line-height: 18px; }
  .stops .place { --thumbnail-size: 56px; gap: 12px; }
}
@media (max-width: 380px) { .place { --thumbnail-size: 56px; gap: 12px; } }

.pager { display: grid; gap: 12px; }
.pager:empty, .credits:empty { display: none; }
`;
