import type { Dependencies } from '../../src/dependencies.js';
import { followUser } from '../../src/modules/people/follows.js';
import { updateUser } from '../../src/modules/users/service.js';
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

const FOLLOW_REQUESTS: [follower: DemoHandle, followee: DemoHandle][] = [
  ['haruto', 'alex'],
  ['niran', 'minseo'],
  ['jiho', 'yuki'],
];

export async function seedDemoFollowRequests(dependencies: Dependencies): Promise<void> {
  for (const [follower, followee] of FOLLOW_REQUESTS) {
    const followerId = await getDemoUserId(dependencies, follower);
    const followeeId = await getDemoUserId(dependencies, followee);
    await updateUser(dependencies, followeeId, { requiresFollowerApproval: true });
    await followUser(rewindClock(dependencies, { hours: 2 }), followerId, followeeId);
  }
}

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
