import type { PostInput } from '../../../src/modules/posts/schemas.js';
import type { DemoHandle } from '../accounts.js';

export interface DemoPost {
  author: DemoHandle;
  daysAgo: number;
  /** Ids in data/seed-places, without the `seed/` prefix. */
  places: string[];
  rating: number;
  dishes: string[];
  tagIds: string[];
  /** One photo per entry: space-separated Fluent Emoji names, the main dish first. */
  photos: string[];
  body: string;
  /** Defaults to public. */
  visibility?: PostInput['visibility'];
}
