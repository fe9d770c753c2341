/** The match score as SQL, so that the database ranks every candidate before it cuts a page. */
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

export const MATCH_RADIUS_M = 20_000;
const DISTANCE_STEP_M = 500;

const TASTE_WEIGHT = 0.5;
const DISTANCE_WEIGHT = 0.3;
const TIMING_WEIGHT = 0.2;

interface MatchInput {
  /** The viewer's tastes. */
  tasteTags: readonly string[];
  /** The candidate's `text[]` column of distinct tag ids. */
  tagIdsColumn: string;
  distanceM: Expression<number>;
}

/** Equals `computeJaccard`. One comparison per taste is faster than a subquery per row. */
function selectJaccard({ tasteTags, tagIdsColumn }: MatchInput): RawBuilder<number> {
  if (tasteTags.length === 0) return sql`0`;
  const tagIds = sql.ref(tagIdsColumn);
  const comparisons = tasteTags.map((tagId) => sql`(${tagId} = ANY(${tagIds}))::integer`);
  const sharedCount = sql`(${sql.join(comparisons, sql` + `)})`;
  return sql`(${sharedCount}::float8 / (${tasteTags.length} + cardinality(${tagIds}) - ${sharedCount}))`;
}

function selectTasteAndDistanceTerms(input: MatchInput): RawBuilder<number> {
  return sql`(
    ${TASTE_WEIGHT}::float8 * ${selectJaccard(input)}
    + ${DISTANCE_WEIGHT}::float8 * greatest(0, 1 - ${input.distanceM} / ${MATCH_RADIUS_M})
  )`;
}

/** From 0.1 to 1. */
export function selectMeetupScore(input: MatchInput, startsSoon: Expression<SqlBool>): RawBuilder<number> {
  const timing = sql`CASE WHEN ${startsSoon} THEN 1::float8 ELSE 0.5 END`;
  return sql`(${selectTasteAndDistanceTerms(input)} + ${TIMING_WEIGHT} * ${timing})`;
}

/** From 0 to 1: the taste and distance terms, rescaled. */
export function selectCrewScore(input: MatchInput): RawBuilder<number> {
  return sql`(${selectTasteAndDistanceTerms(input)} / ${TASTE_WEIGHT + DISTANCE_WEIGHT})`;
}

/** Meetup and crew distances leave the server only in this form. */
export function roundDistanceM(distanceM: number): number {
  return Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
}
