import type { LabelMap } from '../../language.js';

export const CATEGORIES = ['likes', 'comments', 'follows', 'meetups', 'crews', 'outings'] as const;
export type Category = (typeof CATEGORIES)[number];

interface KindDefinition {
  /** The switch that mutes it. Null for what a member must not miss. */
  category: Category | null;
  /** `{actor}` stands for the acting member's name and `{content}` for the subject's type. */
  title: LabelMap;
  /** A repeat by the same actor on the same subject within a day is dropped; a later one replaces the entry. */
  isDeduplicated?: true;
  isEmailed?: true;
  /** The entry stays when its subject is gone or no longer visible, which is often its news. */
  outlastsSubject?: true;
}

const DEFINITIONS = {
  like: {
    category: 'likes',
    isDeduplicated: true,
    title: {
      en: '{actor} liked your {content}',
      ko: '{actor}님이 내 {content}에 좋아요를 눌렀어요',
      ja: '{actor}さんがあなたの{content}にいいねしました',
    },
  },
  comment: {
    category: 'comments',
    title: {
      en: '{actor} commented on your {content}',
      ko: '{actor}님이 내 {content}에 댓글을 남겼어요',
      ja: '{actor}さんがあなたの{content}にコメントしました',
    },
  },
  follow: {
    category: 'follows',
    isDeduplicated: true,
    title: {
      en: '{actor} started following you',
      ko: '{actor}님이 나를 팔로우하기 시작했어요',
      ja: '{actor}さんにフォローされました',
    },
  },
  follow_request: {
    category: 'follows',
    isDeduplicated: true,
    title: {
      en: '{actor} asked to follow you',
      ko: '{actor}님이 팔로우를 요청했어요',
      ja: '{actor}さんからフォローリクエストが届きました',
    },
  },
  follow_approved: {
    category: 'follows',
    isDeduplicated: true,
    title: {
      en: '{actor} approved your follow request',
      ko: '{actor}님이 팔로우 요청을 수락했어요',
      ja: '{actor}さんがフォローリクエストを承認しました',
    },
  },
  meetup_request: {
    category: 'meetups',
    title: {
      en: '{actor} asked to join your meetup',
      ko: '{actor}님이 모임 참여를 신청했어요',
      ja: '{actor}さんから食事会の参加リクエストが届きました',
    },
  },
  meetup_accepted: {
    category: 'meetups',
    isEmailed: true,
    title: {
      en: "You're in! Your meetup request was accepted",
      ko: '모임 참여가 확정됐어요',
      ja: '食事会への参加が決まりました',
    },
  },
  meetup_declined: {
    category: 'meetups',
    isEmailed: true,
    title: {
      en: "Your meetup request wasn't accepted",
      ko: '이번 모임에는 함께하지 못하게 됐어요',
      ja: '食事会の参加リクエストは見送られました',
    },
  },
  meetup_left: {
    category: 'meetups',
    title: {
      en: '{actor} left your meetup',
      ko: '{actor}님이 모임에서 나갔어요',
      ja: '{actor}さんが食事会の参加を取りやめました',
    },
  },
  meetup_removed: {
    category: null,
    outlastsSubject: true,
    isEmailed: true,
    title: {
      en: 'The host removed you from a meetup',
      ko: '호스트가 내 모임 참여를 취소했어요',
      ja: 'ホストが食事会への参加を取り消しました',
    },
  },
  meetup_cancelled: {
    category: null,
    outlastsSubject: true,
    isEmailed: true,
    title: { en: 'Your meetup was cancelled', ko: '모임이 취소됐어요', ja: '食事会が中止になりました' },
  },
  meetup_post_prompt: {
    category: 'meetups',
    isDeduplicated: true,
    title: {
      en: 'How was the meal? Pin it to your map',
      ko: '식사는 어땠나요? 지도에 기록해 보세요',
      ja: '食事はいかがでしたか？マップに残しましょう',
    },
  },
  crew_request: {
    category: 'crews',
    title: {
      en: '{actor} asked to join your crew',
      ko: '{actor}님이 크루 가입을 신청했어요',
      ja: '{actor}さんからクルーの参加リクエストが届きました',
    },
  },
  crew_approved: {
    category: 'crews',
    title: {
      en: "You're in! Your crew request was approved",
      ko: '크루 가입이 승인됐어요',
      ja: 'クルーへの参加が承認されました',
    },
  },
  crew_declined: {
    category: 'crews',
    title: {
      en: "Your crew request wasn't approved",
      ko: '크루 가입이 승인되지 않았어요',
      ja: 'クルーの参加リクエストは見送られました',
    },
  },
  crew_removed: {
    category: 'crews',
    title: {
      en: 'You were removed from a crew',
      ko: '크루에서 제외됐어요',
      ja: 'クルーのメンバーから外れました',
    },
  },
  crew_new_owner: {
    category: null,
    title: {
      en: "You're now the crew's owner",
      ko: '크루의 새 리더가 됐어요',
      ja: 'クルーのオーナーになりました',
    },
  },
  outing_created: {
    category: 'outings',
    title: {
      en: '{actor} planned an outing',
      ko: '{actor}님이 나들이를 만들었어요',
      ja: '{actor}さんがお出かけを企画しました',
    },
  },
  outing_changed: {
    category: 'outings',
    title: {
      en: "An outing's details changed",
      ko: '나들이 내용이 바뀌었어요',
      ja: 'お出かけの内容が変更されました',
    },
  },
  outing_cancelled: {
    category: null,
    title: { en: 'An outing was cancelled', ko: '나들이가 취소됐어요', ja: 'お出かけが中止になりました' },
  },
  content_hidden: {
    category: null,
    title: {
      en: 'Your {content} is hidden while we review it',
      ko: '검토하는 동안 내 {content} 노출이 중단돼요',
      ja: '確認が終わるまで、あなたの{content}は非表示になります',
    },
  },
  content_restored: {
    category: null,
    title: {
      en: 'We reviewed your {content}, and it is visible again',
      ko: '검토가 끝나 내 {content} 노출이 재개됐어요',
      ja: '確認の結果、あなたの{content}を再表示しました',
    },
  },
  content_removed: {
    category: null,
    outlastsSubject: true,
    title: {
      en: 'We removed your {content} for breaking the terms',
      ko: '약관 위반으로 내 {content} 게시가 중단됐어요',
      ja: '規約違反のため、あなたの{content}の掲載を停止しました',
    },
  },
  report_upheld: {
    category: null,
    title: {
      en: 'Thanks for your report. We took action',
      ko: '신고해 주셔서 고마워요. 확인 후 조치했어요',
      ja: '通報ありがとうございます。確認のうえ対応しました',
    },
  },
  report_dismissed: {
    category: null,
    title: {
      en: 'We reviewed your report and found no breach of the terms',
      ko: '신고 내용을 검토했지만 약관 위반은 확인되지 않았어요',
      ja: '通報の内容を確認しましたが、規約違反は認められませんでした',
    },
  },
  account_suspended: {
    category: null,
    isEmailed: true,
    title: {
      en: 'Your account is suspended for breaking the terms',
      ko: '약관 위반으로 계정 이용이 정지됐어요',
      ja: '規約違反のため、アカウントを利用停止にしました',
    },
  },
  suspension_lifted: {
    category: null,
    isEmailed: true,
    title: {
      en: 'Your suspension is lifted, and you can sign in again',
      ko: '이용 정지가 해제돼 다시 로그인할 수 있어요',
      ja: '利用停止を解除しました。再びログインできます',
    },
  },
  suggestion_accepted: {
    category: null,
    title: {
      en: 'Thanks! Your correction is on the map',
      ko: '고마워요! 제안한 수정 내용이 반영됐어요',
      ja: 'ありがとうございます。ご提案の修正を反映しました',
    },
  },
  suggestion_declined: {
    category: null,
    title: {
      en: "We couldn't confirm your correction",
      ko: '제안한 수정 내용을 확인하지 못했어요',
      ja: 'ご提案の修正は確認できませんでした',
    },
  },
} as const satisfies Record<string, KindDefinition>;

export type NotificationKind = keyof typeof DEFINITIONS;
export const KINDS: Record<NotificationKind, KindDefinition> = DEFINITIONS;
export const KIND_NAMES = Object.keys(KINDS) as NotificationKind[];
