import type { Dependencies } from '../../src/dependencies.js';
import { runCuration } from '../../src/modules/curator-actions/service.js';
import { storePhoto } from '../../src/modules/media/service.js';
import { decideReports } from '../../src/modules/moderation/decisions.js';
import type { PlaceSuggestionInput } from '../../src/modules/place-corrections/schemas.js';
import { suggestCorrection } from '../../src/modules/place-corrections/suggestions.js';
import type { ReportInput } from '../../src/modules/reports/schemas.js';
import { createReport } from '../../src/modules/reports/service.js';
import { createSnap, updateSnap } from '../../src/modules/snaps/service.js';
import { findOrCreateUser } from '../../src/modules/users/repository.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';
import { drawMeal } from './pictures.js';
import { getDemoPostId } from './posts.js';
import { createDemoId, getSeedPlaceId, rewindClock } from './support.js';

// prettier-ignore
const SUGGESTIONS: [author: DemoHandle, place: string, input: PlaceSuggestionInput][] = [
  ['alex', 'hadongkwan', { correction: { nameTranslations: { en: 'Hadongkwan Gomtang' } }, note: 'This is how the English menu spells it.' }],
  ['yuki', 'kayaba-coffee', { correction: { position: { lat: 35.7221, lng: 139.7719 } }, note: '入口は交差点の角です。' }],
];

async function reportAs(
  dependencies: Dependencies,
  reporter: DemoHandle,
  report: ReportInput,
): Promise<void> {
  await createReport(dependencies, await getDemoUserId(dependencies, reporter), report);
}

/** A new account's advertisement, which three reports have hidden. */
async function seedSpamSnap(dependencies: Dependencies, displayName: string, caption: string) {
  const now = dependencies.clock.now();
  const author = await findOrCreateUser(dependencies.database, {
    email: `${displayName.replaceAll(' ', '').toLowerCase()}@example.com`,
    displayName,
    language: 'en',
    tasteTags: ['pizza', 'burger', 'chicken'],
    homeRegionId: 'KR-11',
    termsAcceptedAt: now,
    createdAt: now,
  });
  const { key } = await storePhoto(dependencies, author.id, await drawMeal('hamburger french-fries', 3));
  const target = { targetType: 'snap', targetId: createDemoId(`snap ${caption}`) } as const;
  await createSnap(dependencies, author.id, {
    id: target.targetId,
    photoKey: key,
    caption,
    placeId: null,
    tagIds: [],
  });
  await reportAs(dependencies, 'jiho', { ...target, reason: 'spam', body: '같은 광고를 계속 올려요.' });
  await reportAs(dependencies, 'mei', { ...target, reason: 'spam' });
  await reportAs(dependencies, 'haruto', { ...target, reason: 'misleading' });
  return { target, authorId: author.id };
}

export async function seedDemoCuration(dependencies: Dependencies): Promise<void> {
  const earlier = rewindClock(dependencies, { hours: 20 });
  const { target: decidedTarget } = await seedSpamSnap(
    earlier,
    'Review Booster',
    'Five-star reviews for your shop, 100 a day.',
  );
  await runCuration(earlier, await getDemoUserId(dependencies, 'curator'), (curation) =>
    decideReports(curation, { ...decidedTarget, decision: 'suspend' }),
  );

  const editedSnap = await seedSpamSnap(
    rewindClock(dependencies, { hours: 5 }),
    'Coupon King',
    '90% off every delivery! Message me your card number.',
  );
  const recent = rewindClock(dependencies, { hours: 2 });
  const newPhoto = await storePhoto(recent, editedSnap.authorId, await drawMeal('hamburger', 1));
  await updateSnap(recent, editedSnap.authorId, editedSnap.target.targetId, {
    caption: 'Nice burger.',
    photoKey: newPhoto.key,
  });
  await reportAs(recent, 'niran', {
    targetType: 'post',
    targetId: getDemoPostId('jiho mongtan'),
    reason: 'misleading',
    body: 'The photo looks like another branch.',
  });
  for (const [author, place, input] of SUGGESTIONS) {
    await suggestCorrection(
      recent,
      await getDemoUserId(recent, author),
      await getSeedPlaceId(recent, place),
      input,
    );
  }
}
