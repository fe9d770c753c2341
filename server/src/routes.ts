import type { Route } from './http/route.js';
import { accountDeletionRoutes } from './modules/account-deletion/router.js';
import { accountExportRoutes } from './modules/account-export/router.js';
import { appLinkRoutes } from './modules/app-links/router.js';
import { authRoutes } from './modules/auth/router.js';
import { bookmarkImportRoutes } from './modules/bookmark-imports/router.js';
import { bookmarkRoutes } from './modules/bookmarks/router.js';
import { categoryRoutes } from './modules/categories/router.js';
import { chatRoutes } from './modules/chat/router.js';
import { collectionRoutes } from './modules/collections/router.js';
import { crewSpotRoutes } from './modules/crew-spots/router.js';
import { crewRoutes } from './modules/crews/router.js';
import { curatorActionRoutes } from './modules/curator-actions/router.js';
import { feedRoutes } from './modules/feed/router.js';
import { festivalRoutes } from './modules/festivals/router.js';
import { galleryRoutes } from './modules/galleries/router.js';
import { healthRoutes } from './modules/health/router.js';
import { commentRoutes } from './modules/interactions/router.js';
import { legalRoutes } from './modules/legal/router.js';
import { mapExportRoutes } from './modules/map-export/router.js';
import { mediaRoutes } from './modules/media/router.js';
import { meetupRoutes } from './modules/meetups/router.js';
import { moderationRoutes } from './modules/moderation/router.js';
import { notificationRoutes } from './modules/notifications/router.js';
import { outingRoutes } from './modules/outings/router.js';
import { peopleRoutes } from './modules/people/router.js';
import { placeCorrectionRoutes } from './modules/place-corrections/router.js';
import { placeSampleRoutes } from './modules/place-sample/router.js';
import { placeRoutes } from './modules/places/router.js';
import { postTranslationRoutes } from './modules/post-translations/router.js';
import { postRoutes } from './modules/posts/router.js';
import { regionRoutes } from './modules/regions/router.js';
import { routeRoutes } from './modules/routes/router.js';
import { reportRoutes } from './modules/reports/router.js';
import { searchRoutes } from './modules/search/router.js';
import { shareLinkRoutes } from './modules/share-links/router.js';
import { sharePageRoutes } from './modules/share-page/router.js';
import { snapRoutes } from './modules/snaps/router.js';
import { storyRoutes } from './modules/stories/router.js';
import { tagRoutes } from './modules/tags/router.js';
import { timeZoneRoutes } from './modules/time-zones/router.js';
import { userRoutes } from './modules/users/router.js';
import { visitRoutes } from './modules/visits/router.js';

export const routes: Route[] = [
  // One line per module.
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...accountExportRoutes,
  ...accountDeletionRoutes,
  ...mediaRoutes,
  ...postRoutes,
  ...postTranslationRoutes,
  ...snapRoutes,
  ...storyRoutes,
  ...commentRoutes,
  ...notificationRoutes,
  ...chatRoutes,
  ...regionRoutes,
  // Before placeRoutes, whose /places/:id would match its path.
  ...placeSampleRoutes,
  ...placeRoutes,
  ...searchRoutes,
  ...tagRoutes,
  ...categoryRoutes,
  ...bookmarkRoutes,
  ...bookmarkImportRoutes,
  ...mapExportRoutes,
  ...collectionRoutes,
  ...routeRoutes,
  ...shareLinkRoutes,
  ...sharePageRoutes,
  ...appLinkRoutes,
  ...legalRoutes,
  ...peopleRoutes,
  ...visitRoutes,
  ...feedRoutes,
  ...reportRoutes,
  ...meetupRoutes,
  ...crewRoutes,
  ...crewSpotRoutes,
  ...outingRoutes,
  ...timeZoneRoutes,
  ...galleryRoutes,
  ...festivalRoutes,
  ...moderationRoutes,
  ...placeCorrectionRoutes,
  ...curatorActionRoutes,
];
