import type { Dependencies } from '../../src/dependencies.js';
import { DEMO_HANDLES, type DemoHandle, getDemoUserId } from './accounts.js';
import { rewindClock } from './support.js';

const FOLLOWEES: Record<DemoHandle, DemoHandle[]> = {
  alex: ['minseo', 'yuki', 'jiho', 'mei', 'curator'],
  minseo: ['alex', 'yuki', 'jiho', 'curator'],
  yuki: ['alex', 'minseo', 'haruto', 'mei'],
  curator: ['alex', 'minseo', 'yuki', 'niran', 'mei'],
  jiho: ['minseo', 'alex', 'haruto'],
  haruto: ['yuki', 'jiho', 'niran'],
  mei: ['alex', 'niran', 'yuki', 'minseo'],
  niran: ['mei', 'alex', 'haruto'],
};

export async function seedDemoFollows(dependencies: Dependencies): Promise<void> {
  for (const follower of DEMO_HANDLES) {
    for (const [index, followee] of FOLLOWEES[follower].entries()) {
      await dependencies.database
        .insertInto('follows')
        .values({
          followerId: await getDemoUserId(dependencies, follower),
          followeeId: await getDemoUserId(dependencies, followee),
          state: 'accepted',
          createdAt: rewindClock(dependencies, { days: 150 - index * 20 }).clock.now(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}
