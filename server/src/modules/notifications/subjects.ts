import type { LabelMap } from '../../language.js';

/** What replaces `{content}` in a title. */
export const SUBJECT_LABELS = {
  post: { en: 'post', ko: '기록', ja: '投稿' },
  snap: { en: 'snap', ko: '스냅', ja: 'スナップ' },
  story: { en: 'story', ko: '스토리', ja: 'ストーリー' },
  route: { en: 'route', ko: '코스', ja: 'コース' },
  comment: { en: 'comment', ko: '댓글', ja: 'コメント' },
  message: { en: 'message', ko: '메시지', ja: 'メッセージ' },
  user: { en: 'profile', ko: '프로필', ja: 'プロフィール' },
  meetup: { en: 'meetup', ko: '모임', ja: '食事会' },
  crew: { en: 'crew', ko: '크루', ja: 'クルー' },
  outing: { en: 'outing', ko: '나들이', ja: 'お出かけ' },
  place: { en: 'place', ko: '장소', ja: 'お店' },
  report: { en: 'report', ko: '신고', ja: '報告' },
} satisfies Record<string, LabelMap>;

export type SubjectType = keyof typeof SUBJECT_LABELS;
export const SUBJECT_TYPES = Object.keys(SUBJECT_LABELS) as SubjectType[];
