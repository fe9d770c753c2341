import type { Dependencies } from '../../src/dependencies.js';
import { setVote, shareSpot } from '../../src/modules/crew-spots/service.js';
import { approveMember, joinCrew } from '../../src/modules/crews/membership.js';
import type { Crew } from '../../src/modules/crews/schemas.js';
import { createCrew } from '../../src/modules/crews/service.js';
import { createOuting, setOutingPinned, setRsvp } from '../../src/modules/outings/service.js';
import { createPost } from '../../src/modules/posts/service.js';
import { getDemoUserId } from './accounts.js';
import { seedDemoMessages } from './chat.js';
import { DEMO_CREWS, type DemoCrew, type DemoOuting } from './content/crews.js';
import { createDemoId, getSeedPlaceId, getSeoulTimestamp, rewindClock } from './support.js';

async function seedMembers(dependencies: Dependencies, crew: Crew, { members, requesters = [] }: DemoCrew) {
  for (const [index, handle] of members.entries()) {
    const earlier = rewindClock(dependencies, { days: 50 - 5 * index });
    const userId = await getDemoUserId(dependencies, handle);
    await joinCrew(earlier, userId, crew.id);
    await approveMember(earlier, crew.ownerId, { crewId: crew.id, userId });
  }
  for (const handle of requesters) {
    await joinCrew(
      rewindClock(dependencies, { hours: 5 }),
      await getDemoUserId(dependencies, handle),
      crew.id,
    );
  }
}

async function seedOuting(dependencies: Dependencies, crew: Crew, demo: DemoOuting): Promise<void> {
  const [dayOffset, time] = demo.start;
  const earlier = rewindClock(dependencies, { days: Math.max(0, -dayOffset) + 2 });
  const outing = await createOuting(earlier, await getDemoUserId(dependencies, demo.creator), crew.id, {
    title: demo.title,
    placeId: await getSeedPlaceId(dependencies, demo.place),
    startsAt: getSeoulTimestamp(dependencies, dayOffset, time),
  });
  if (demo.isPinned) await setOutingPinned(earlier, crew.ownerId, outing.id, true);
  for (const response of ['yes', 'maybe', 'no'] as const) {
    for (const handle of demo.rsvps[response] ?? []) {
      await setRsvp(earlier, await getDemoUserId(dependencies, handle), outing.id, response);
    }
  }
  for (const [author, rating, body] of demo.reviews ?? []) {
    await createPost(
      rewindClock(dependencies, { days: -dayOffset - 1 }),
      await getDemoUserId(dependencies, author),
      {
        id: createDemoId(`review ${author} ${demo.place}`),
        places: [{ placeId: outing.placeId }],
        visitDate: outing.localDate,
        visibility: 'public',
        rating,
        body,
        dishes: [],
        tagIds: [],
        photoKeys: [],
      },
    );
  }
}

async function seedSpots(
  dependencies: Dependencies,
  crewId: string,
  { spots = [] }: DemoCrew,
): Promise<void> {
  for (const [index, [place, author, note, voters = []]] of spots.entries()) {
    const placeId = await getSeedPlaceId(dependencies, place);
    const earlier = rewindClock(dependencies, { days: 20 - index });
    await shareSpot(earlier, await getDemoUserId(dependencies, author), { crewId, placeId }, note);
    for (const voter of voters) {
      await setVote(dependencies.database, await getDemoUserId(dependencies, voter), crewId, placeId);
    }
  }
}

export async function seedDemoCrews(dependencies: Dependencies): Promise<void> {
  for (const [index, demo] of DEMO_CREWS.entries()) {
    const ownerId = await getDemoUserId(dependencies, demo.owner);
    const crew = await createCrew(rewindClock(dependencies, { days: 60 - index }), ownerId, demo.fields);
    await seedMembers(dependencies, crew, demo);
    for (const outing of demo.outings ?? []) await seedOuting(dependencies, crew, outing);
    await seedSpots(dependencies, crew.id, demo);
    if (crew.chatId) await seedDemoMessages(dependencies, crew.chatId, demo.messages ?? []);
  }
}
