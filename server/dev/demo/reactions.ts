import type { Dependencies } from '../../src/dependencies.js';
import { createComment } from '../../src/modules/interactions/comments.js';
import { setLike } from '../../src/modules/interactions/likes.js';
import type { Target } from '../../src/modules/interactions/targets.js';
import { DEMO_HANDLES, type DemoHandle, getDemoUserId } from './accounts.js';
import { rewindClock } from './support.js';

export type DemoComments = Partial<Record<DemoHandle, string>>;

interface Reactions {
  /** The age of the content, at least 2. */
  hoursAgo: number;
  comments?: DemoComments;
  isLikedBy: (handle: DemoHandle, index: number) => boolean;
}

/** Adds likes and comments in the two hours after the content was published. */
export async function seedReactions(
  dependencies: Dependencies,
  target: Target,
  { hoursAgo, comments = {}, isLikedBy }: Reactions,
): Promise<void> {
  const rewindToReaction = (index: number) =>
    rewindClock(dependencies, { hours: hoursAgo - (index + 1) / 5 });

  for (const [index, handle] of DEMO_HANDLES.entries()) {
    if (isLikedBy(handle, index))
      await setLike(rewindToReaction(index), await getDemoUserId(dependencies, handle), target, true);
  }
  for (const [index, [handle, body]] of Object.entries(comments).entries()) {
    await createComment(
      rewindToReaction(index),
      await getDemoUserId(dependencies, handle as DemoHandle),
      target,
      body,
    );
  }
}
