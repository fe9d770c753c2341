import type { DocumentSource } from './schemas.js';

export const PRIVACY: DocumentSource = {
  title: { en: 'Privacy policy', ko: '개인정보 처리방침', ja: 'プライバシーポリシー' },
  summary: {
    en: 'Platepin stores what it needs to run your food map. It has no advertising or analytics, and does not sell your data.',
    ko: 'Platepin은 맛집 지도를 제공하는 데 필요한 정보만 저장합니다. 광고나 분석 도구가 없으며 데이터를 판매하지 않습니다.',
    ja: 'Platepin は、グルメマップの提供に必要な情報を保存します。広告や解析ツールはなく、データを販売することもありません。',
  },
  updatedOn: '2027-01-10',
  sections: [
    {
      title: { en: 'What we store, and why', ko: '저장하는 정보와 목적', ja: '保存する情報と目的' },
      paragraphs: [
        {
          en: 'Your email address, to sign you in and send notices about your meetups and your account. Your name, photo, bio, tastes, home region and language, for your profile and for matching. The time at which you accepted the terms and, if you use meetups, confirmed that you are 18 or over.',
          ko: '로그인과 모임·계정 관련 안내를 위해 이메일 주소를 저장합니다. 프로필과 매칭을 위해 이름, 사진, 소개, 취향, 주 활동 지역, 언어를 저장합니다. 약관에 동의한 시각과, 모임을 이용하는 경우 만 18세 이상임을 확인한 시각도 저장합니다.',
          ja: 'ログインと、食事会やアカウントに関するお知らせのためにメールアドレスを、プロフィールとマッチングのために名前、写真、自己紹介、好み、ホーム地域、言語を保存します。規約に同意した日時と、食事会を利用する場合は18歳以上であることを確認した日時も保存します。',
        },
        {
          en: 'What you create: posts, photos, saved and imported places, routes, collections, snaps, stories, comments, likes, follows, blocks, meetups, crews, outings, votes, messages, place corrections and reports. Location and camera details are removed from photos. Messages are not end-to-end encrypted.',
          ko: '기록, 사진, 저장하거나 가져온 장소, 코스, 컬렉션, 스냅, 스토리, 댓글, 좋아요, 팔로우, 차단, 모임, 크루, 나들이, 투표, 메시지, 장소 수정 제안, 신고 내용을 저장합니다. 사진의 위치와 카메라 정보는 제거됩니다. 메시지는 종단 간 암호화되지 않습니다.',
          ja: '投稿、写真、保存またはインポートしたお店、コース、コレクション、スナップ、ストーリー、コメント、いいね、フォロー、ブロック、食事会、クルー、お出かけ、投票、メッセージ、お店の修正提案、通報を保存します。写真の位置情報とカメラ情報は削除します。メッセージはエンドツーエンドでは暗号化されません。',
        },
      ],
    },
    {
      title: { en: 'Your location', ko: '위치 정보', ja: '位置情報' },
      paragraphs: [
        {
          en: 'With your permission, the app sends your position while it is open, to find places, meetups and crews nearby. We use it to answer that request, and do not store it or show it to other members. A place that you add on the map is stored with its exact position. The app also works without the permission.',
          ko: '권한을 허용하면 앱이 열려 있는 동안 주변 장소, 모임, 크루를 찾기 위해 위치를 전송합니다. 위치는 해당 요청을 처리하는 데만 쓰며 저장하거나 다른 회원에게 보여 주지 않습니다. 지도에서 직접 추가한 장소는 정확한 좌표와 함께 저장됩니다. 위치 권한 없이도 앱을 쓸 수 있습니다.',
          ja: '許可をいただいた場合、アプリの使用中に、近くのお店、食事会、クルーを探すため位置を送信します。位置はそのリクエストの処理にのみ使い、保存したり他のメンバーに表示したりしません。地図上で追加したお店は、正確な座標とともに保存します。許可しなくてもアプリは使えます。',
        },
      ],
    },
    {
      title: { en: 'Who sees what', ko: '공개 범위', ja: '公開範囲' },
      paragraphs: [
        {
          en: 'You choose who sees each post and route: only you, your followers or everyone. Members can see your profile, snaps and stories. They can see a meetup that you host; only the people going see who else is going. Chats are for their members. Your email address and want-to-go list are not shown to others.',
          ko: '기록과 코스마다 나만 보기, 팔로워, 전체 공개 중에서 선택합니다. 프로필, 스냅, 스토리는 회원들이 볼 수 있습니다. 주최한 모임도 회원들에게 보이며, 참석자 명단과 채팅은 참여자만 봅니다. 이메일 주소와 가고 싶은 곳은 다른 사람에게 보이지 않습니다.',
          ja: '投稿とコースごとに、自分のみ、フォロワー、全体公開から選べます。プロフィール、スナップ、ストーリー、主催する食事会はメンバーに、参加者の一覧とチャットは参加者に表示されます。メールアドレスと行きたいリストは他の人に表示されません。',
        },
        {
          en: 'Anyone with your share link can see your name, photo and the public content it covers, until you revoke it. Curators can see reported content, including a reported chat message, and the corrections you suggest. A report keeps a copy of the text and photos for them, even if you then edit it or make it private. The copy is erased when they decide, or within an hour after you delete the content.',
          ko: '공유 링크를 해제하기 전까지는 링크가 있는 누구나 이름, 사진과 해당 공개 콘텐츠를 볼 수 있습니다. 큐레이터는 신고된 콘텐츠(채팅 메시지 포함)와 회원이 보낸 수정 제안을 볼 수 있습니다. 신고 당시의 글과 사진은 이후 수정하거나 비공개로 바꿔도 사본으로 보관되며, 큐레이터가 처리하거나 콘텐츠를 삭제한 뒤 1시간 안에 지워집니다.',
          ja: '共有リンクを無効にするまでは、リンクを知っている人は誰でも名前、写真、対象の公開コンテンツを見られます。キュレーターは、通報されたコンテンツ（チャットのメッセージを含む）と修正提案を確認できます。通報時の文章と写真は、その後に編集したり非公開にしたりしても写しとして保存され、対応が決まった時点、またはコンテンツの削除から1時間以内に消去されます。',
        },
      ],
    },
    {
      title: { en: 'Other services', ko: '외부 서비스', ja: '外部サービス' },
      paragraphs: [
        {
          en: 'Google draws the map, and receives your IP address, device details and the area you view. A mail provider delivers our emails. A navigation app that you open receives the destination.',
          ko: '지도는 Google이 제공하며 Google은 IP 주소, 기기 정보, 보고 있는 지역을 받습니다. 이메일은 메일 발송 업체를 통해 전달됩니다. 길찾기 앱을 열면 그 앱에 목적지가 전달됩니다.',
          ja: '地図は Google が提供し、Google は IP アドレス、端末情報、表示中のエリアを受け取ります。メールは配信事業者を通じて届きます。経路案内アプリを開くと、そのアプリに目的地が渡されます。',
        },
        {
          en: 'If this service uses a language model, its provider receives place names, searches that found no good match, and the text of posts that a reader asks to translate. Your account details are not sent with them.',
          ko: '이 서비스가 언어 모델을 사용하는 경우, 장소 이름, 적절한 결과가 없는 검색어, 읽는 사람이 번역을 요청한 기록의 본문이 모델 제공자에게 전송됩니다. 계정 정보는 함께 보내지 않습니다.',
          ja: 'このサービスが言語モデルを使う場合、お店の名前、適切な結果がなかった検索語、閲覧者が翻訳を求めた投稿の本文がモデルの提供者に送られます。アカウント情報は送りません。',
        },
      ],
      links: [
        {
          label: {
            en: 'Google privacy policy',
            ko: 'Google 개인정보처리방침',
            ja: 'Google プライバシーポリシー',
          },
          url: 'https://policies.google.com/privacy',
        },
      ],
    },
    {
      title: { en: 'How long we keep it', ko: '보관 기간', ja: '保存期間' },
      paragraphs: [
        {
          en: 'Your content stays until you delete it or your account. Notifications are kept for 90 days, import reports for 30 days and unused photo uploads for 7 days. Sign-in codes work for 10 minutes. To limit abuse, we count requests for about a day under a scrambled form of your email or IP address.',
          ko: '콘텐츠는 직접 삭제하거나 계정을 삭제할 때까지 보관합니다. 알림은 90일, 가져오기 내역은 30일, 사용하지 않은 사진은 7일 동안 보관합니다. 로그인 코드는 10분 동안 유효합니다. 남용 방지를 위해 알아볼 수 없게 변환한 이메일 또는 IP 주소별 요청 횟수를 약 하루 동안 보관합니다.',
          ja: 'コンテンツは、削除または退会まで保存します。通知は90日間、インポート履歴は30日間、未使用の写真は7日間保存します。ログインコードは10分間有効です。不正利用の防止のため、判別できない形に変換したメールアドレスまたは IP アドレスごとのリクエスト数を約1日保存します。',
        },
        {
          en: 'Your phone keeps your map, diary, drafts, unsent posts and messages, and recent searches until you sign out on it. If you are signed out from another device, drafts and unsent items stay on the phone.',
          ko: '지도, 다이어리, 임시 저장 글, 아직 보내지 못한 기록과 메시지, 최근 검색어는 그 휴대폰에서 로그아웃할 때까지 휴대폰에 보관됩니다. 다른 기기에서 로그아웃 처리한 경우 임시 저장 글과 보내지 못한 항목은 휴대폰에 남습니다.',
          ja: 'マップ、日記、下書き、未送信の投稿とメッセージ、最近の検索は、その端末でログアウトするまで端末に保存されます。別の端末からログアウトした場合、下書きと未送信のものは端末に残ります。',
        },
      ],
    },
    {
      title: { en: 'Downloading and deleting', ko: '내려받기와 삭제', ja: 'ダウンロードと削除' },
      paragraphs: [
        {
          en: 'In Settings you can correct your profile, download your data and delete your account. You can also delete it on the web. Deletion is immediate and permanent.',
          ko: '설정에서 프로필 수정, 데이터 내려받기, 계정 삭제를 할 수 있습니다. 웹에서도 삭제할 수 있습니다. 삭제는 즉시 이루어지며 되돌릴 수 없습니다.',
          ja: '設定から、プロフィールの修正、データのダウンロード、アカウントの削除ができます。ウェブからも削除できます。削除はすぐに行われ、元に戻せません。',
        },
        {
          en: 'Your comments, reports you made, curator records, crews that still have members and their outings, and places you added that others use remain, with no link to you.',
          ko: '작성한 댓글과 신고, 큐레이터 처리 내역, 멤버가 남아 있는 크루와 그 나들이, 다른 회원이 쓰고 있는 직접 추가한 장소는 회원과의 연결 없이 남습니다.',
          ja: 'コメント、行った通報、キュレーターの対応記録、メンバーが残っているクルーとそのお出かけ、他の人が使っている追加済みのお店は、お客様と結び付かない形で残ります。',
        },
      ],
      links: [
        {
          label: {
            en: 'Delete your account on the web',
            ko: '웹에서 계정 삭제하기',
            ja: 'ウェブでアカウントを削除',
          },
          url: '/account-deletion',
        },
      ],
    },
  ],
};
