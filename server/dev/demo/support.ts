import { createHash } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/clock.js';
import type { Dependencies } from '../../src/dependencies.js';

/** Dependencies whose clock is stopped in the past, so that the real services create backdated content. */
export function rewindClock(dependencies: Dependencies, { days = 0, hours = 0 }): Dependencies {
  const time = addMilliseconds(dependencies.clock.now(), -(days * DAY_MS + hours * HOUR_MS));
  return { ...dependencies, clock: { now: () => time } };
}

/** A stable UUID for `name`, so that seeds can refer to each other's rows and resume after an interruption. */
export function createDemoId(name: string): string {
  return createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/** The place that has the id `seed/<slug>` in data/seed-places, or the imported record that replaced it. */
export async function getSeedPlaceId({ database }: Dependencies, slug: string): Promise<string> {
  const seedId = `seed/${slug}`;
  const place = await database
    .selectFrom('places')
    .select('id')
    .where((eb) => eb('providerId', '=', seedId).or('mergedSeedId', '=', seedId))
    .executeTakeFirstOrThrow(() => new Error(`data/seed-places has no place ${seedId}`));
  return place.id;
}

/** `time` on the day that is `dayOffset` days from today, in Seoul and Tokyo. */
export function getSeoulTimestamp({ clock }: Dependencies, dayOffset: number, time: string): string {
  const date = addMilliseconds(clock.now(), dayOffset * DAY_MS + 9 * HOUR_MS)
    .toISOString()
    .slice(0, 10);
  return `${date}T${time}:00+09:00`;
}
