import { addMilliseconds, DAY_MS } from '../../src/clock.js';
import type { Dependencies } from '../../src/dependencies.js';
import { runCuration } from '../../src/modules/curator-actions/service.js';
import { createFestival } from '../../src/modules/festivals/service.js';
import { createGallery } from '../../src/modules/galleries/service.js';
import { getDemoUserId } from './accounts.js';
import { DEMO_FESTIVALS } from './content/festivals.js';
import { DEMO_GALLERIES } from './content/galleries.js';
import { getDemoPostId } from './posts.js';
import { rewindClock } from './support.js';

export async function seedDemoExplore(dependencies: Dependencies): Promise<void> {
  const curatorId = await getDemoUserId(dependencies, 'curator');
  const getDate = (dayOffset: number) =>
    addMilliseconds(dependencies.clock.now(), dayOffset * DAY_MS)
      .toISOString()
      .slice(0, 10);

  await runCuration(rewindClock(dependencies, { days: 1 }), curatorId, async (curation) => {
    for (const { startsInDays, dayCount, ...festival } of DEMO_FESTIVALS) {
      const dates = { startDate: getDate(startsInDays), endDate: getDate(startsInDays + dayCount - 1) };
      await createFestival(curation, { ...festival, ...dates });
    }
    // Reversed, because each new gallery comes first.
    for (const { posts, isPublished = true, ...gallery } of DEMO_GALLERIES.toReversed()) {
      await createGallery(curation, { ...gallery, isPublished, postIds: posts.map(getDemoPostId) });
    }
  });
}
