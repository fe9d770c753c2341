import type { en } from '../en';
import type { Translation } from '../translation';
import { common } from './common';
import { mapMarkers } from './mapMarkers';
import { tag } from './tag';
import { auth } from './auth';
import { onboarding } from './onboarding';
import { region } from './region';
import { settings } from './settings';
import { place } from './place';
import { content } from './content';
import { placeDetail } from './placeDetail';
import { offline } from './offline';
import { bookmark } from './bookmark';
import { ownMap } from './ownMap';
import { search } from './search';
import { postEditor } from './postEditor';
import { profile } from './profile';
import { diary } from './diary';
import { collection } from './collection';
import { homeMap } from './homeMap';
import { snap } from './snap';
import { story } from './story';
import { moderation } from './moderation';
import { people } from './people';
import { feed } from './feed';
import { notifications } from './notifications';
import { chat } from './chat';
import { route } from './route';
import { share } from './share';
import { schedule } from './schedule';
import { meetup } from './meetup';
import { transfer } from './transfer';
import { account } from './account';
import { crew } from './crew';
import { outing } from './outing';
import { correction } from './correction';
import { explore } from './explore';
import { curator } from './curator';

export const ja: Translation<typeof en> = {
  common,
  mapMarkers,
  tag,
  auth,
  onboarding,
  region,
  settings,
  place,
  content,
  placeDetail,
  offline,
  bookmark,
  ownMap,
  search,
  postEditor,
  profile,
  diary,
  collection,
  homeMap,
  snap,
  story,
  moderation,
  people,
  feed,
  notifications,
  chat,
  route,
  share,
  schedule,
  meetup,
  transfer,
  account,
  crew,
  outing,
  correction,
  explore,
  curator,
};
