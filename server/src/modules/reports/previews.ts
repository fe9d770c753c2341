import { sql } from 'kysely';
import { REPORT_TARGETS, type ReportTargetType } from './targets.js';

interface PreviewColumns {
  title?: string;
  text: string;
  hidden?: string;
  isPrivate?: string;
}

/** SQL expressions, on each target's table, for what a curator is shown. */
const PREVIEW_COLUMNS: Record<ReportTargetType, PreviewColumns> = {
  post: {
    title: `concat_ws(' · ', (
      SELECT string_agg(name_original, ', ' ORDER BY position)
      FROM post_places JOIN places ON places.id = place_id WHERE post_id = posts.id
    ), nullif(array_to_string(dishes, ', '), ''))`,
    text: 'body',
    isPrivate: "visibility = 'private'",
  },
  snap: { text: 'caption' },
  story: { title: 'title', text: 'body' },
  comment: { text: 'body' },
  route: { title: 'title', text: 'description', isPrivate: "visibility = 'private'" },
  meetup: { title: '(SELECT name_original FROM places WHERE places.id = place_id)', text: 'note' },
  crew: { title: 'name', text: 'description' },
  message: { text: 'body' },
  user: { title: 'display_name', text: "coalesce(bio, '')", hidden: 'false' },
};

export interface TargetRow {
  authorId: string | null;
  title: string;
  text: string;
  hidden: boolean;
  isPrivate: boolean;
}

/** A lateral subquery for a query on `reports`: one `TargetRow`, or none if the target was deleted. */
export function selectReportTarget() {
  const selections = Object.entries(PREVIEW_COLUMNS).map(([type, columns]) => {
    const { table, authorColumn } = REPORT_TARGETS[type as ReportTargetType];
    const { title = "''", text, hidden = 'hidden', isPrivate = 'false' } = columns;
    return sql`
      SELECT ${sql.ref(authorColumn)} AS author_id, ${sql.raw(title)} AS title, ${sql.raw(text)} AS text,
        ${sql.raw(hidden)} AS hidden, ${sql.raw(isPrivate)} AS is_private
      FROM ${sql.table(table)}
      WHERE reports.target_type = ${sql.lit(type)} AND ${sql.ref(`${table}.id`)} = reports.target_id`;
  });
  return sql`LATERAL (${sql.join(selections, sql` UNION ALL `)})`;
}
