import { sql } from 'kysely';
import type { Dependencies } from '../../src/dependencies.js';
import { seedDemoAccounts } from './accounts.js';
import { seedDemoBookmarks } from './bookmarks.js';
import { seedDemoCollections } from './collections.js';
import { seedDemoFollowRequests, seedDemoFollows } from './follows.js';
import { seedDemoCrews } from './crews.js';
import { seedDemoCuration } from './curation.js';
import { seedDemoExplore } from './explore.js';
import { seedDemoInteractions } from './interactions.js';
import { seedDemoNotifications } from './notifications.js';
import { seedDemoMeetups } from './meetups.js';
import { seedDemoPosts } from './posts.js';
import { seedDemoRoutes } from './routes.js';
import { seedDemoSnaps } from './snaps.js';
import { seedDemoStories } from './stories.js';

/** One line per feature, in dependency order. */
const DEMO_SEEDS: Record<string, (dependencies: Dependencies) => Promise<void>> = {
  accounts: seedDemoAccounts,
  follows: seedDemoFollows,
  followRequests: seedDemoFollowRequests,
  posts: seedDemoPosts,
  interactions: seedDemoInteractions,
  routes: seedDemoRoutes,
  snaps: seedDemoSnaps,
  stories: seedDemoStories,
  bookmarks: seedDemoBookmarks,
  collections: seedDemoCollections,
  meetups: seedDemoMeetups,
  crews: seedDemoCrews,
  explore: seedDemoExplore,
  curation: seedDemoCuration,
  // Last, because it tidies the notifications that the others cause.
  notifications: seedDemoNotifications,
};

/** Runs each seed once per database, so that a restart keeps what a developer has changed or deleted. */
export async function seedDemoContent(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  await sql`CREATE TABLE IF NOT EXISTS demo_seeds (name text PRIMARY KEY)`.execute(database);
  const { rows } = await sql<{ name: string }>`SELECT name FROM demo_seeds`.execute(database);

  for (const [name, seed] of Object.entries(DEMO_SEEDS)) {
    if (rows.some((row) => row.name === name)) continue;
    // Progress goes to stderr, because callers parse the standard output.
    console.error(`Seeding demo ${name}`);
    await seed(dependencies);
    await sql`INSERT INTO demo_seeds VALUES (${name})`.execute(database);
  }
}
