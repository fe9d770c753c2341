import type { OwnPost } from '@/api/ownPosts';

/** `2027-01` for `2027-01-10`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Keeps the order of `posts`, among the groups and within each. */
export function groupPosts(posts: readonly OwnPost[], unit: 'day' | 'month'): Map<string, OwnPost[]> {
  const groups = new Map<string, OwnPost[]>();
  for (const post of posts) {
    const key = unit === 'day' ? post.visitDate : getMonth(post.visitDate);
    const group = groups.get(key) ?? [];
    group.push(post);
    groups.set(key, group);
  }
  return groups;
}
