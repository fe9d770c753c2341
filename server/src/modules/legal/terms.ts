import type { DocumentSource } from './schemas.js';

export const TERMS: DocumentSource = {
  title: { en: 'Terms of use', ko: '이용약관', ja: '利用規約' },
  summary: {
    en: 'These terms are between you and the operator of this Platepin service (“we”). You accept them when you set up your account.',
    ko: '이 약관은 회원과 이 Platepin 서비스의 운영자 사이에 적용됩니다. 계정을 만들 때 이 약관에 동의하게 됩니다.',
    ja: 'この規約は、お客様とこの Platepin サービスの運営者との間に適用されます。アカウントの設定時に同意していただきます。',
  },
  updatedOn: '2027-01-10',
  sections: [
    {
      title: { en: 'Your account', ko: '계정', ja: 'アカウント' },
      paragraphs: [
        {
          en: 'You sign in with a code sent to your email address. Anyone who can read that mailbox can use your account, so keep it secure. You must be old enough to agree to these terms where you live.',
          ko: '이메일로 받은 코드로 로그인합니다. 메일함을 볼 수 있는 사람은 계정도 쓸 수 있으니 안전하게 관리해 주세요. 거주 지역의 법에 따라 이 약관에 동의할 수 있는 나이여야 합니다.',
          ja: 'メールに届くコードでログインします。メールを読める人はアカウントも利用できるため、安全に管理してください。お住まいの地域の法律で、この規約に同意できる年齢である必要があります。',
        },
      ],
    },
    {
      title: { en: 'Your content', ko: '회원의 콘텐츠', ja: 'お客様のコンテンツ' },
      paragraphs: [
        {
          en: 'What you write and photograph stays yours. You allow us to store, resize and translate it, and to show it to the people you choose, for as long as you keep it here. Curators may feature public posts in galleries.',
          ko: '작성한 글과 사진의 권리는 회원에게 있습니다. 콘텐츠가 서비스에 있는 동안 운영자는 이를 저장, 크기 조정, 번역하고 회원이 선택한 범위에 보여 줄 수 있습니다. 전체 공개 기록은 큐레이터가 갤러리에 소개할 수 있습니다.',
          ja: '文章や写真の権利はお客様に帰属します。コンテンツがサービス上にある間、運営者はその保存、サイズ変更、翻訳と、お客様が選んだ範囲への表示を行えます。全体公開の投稿は、キュレーターがギャラリーで紹介することがあります。',
        },
        {
          en: 'Post only what you have the right to share.',
          ko: '공유할 권리가 있는 콘텐츠만 올려 주세요.',
          ja: '共有する権利のあるものだけを投稿してください。',
        },
      ],
    },
    {
      title: { en: 'What is not allowed', ko: '금지 행위', ja: '禁止事項' },
      paragraphs: [
        {
          en: 'We do not tolerate harassment, hate, threats, sexual or illegal content, spam, fake reviews, impersonation, or publishing someone’s home or personal details. Do not collect other members’ data or disrupt the service.',
          ko: '괴롭힘, 혐오, 협박, 성적이거나 불법적인 콘텐츠, 스팸, 허위 리뷰, 사칭, 타인의 집이나 개인정보 공개는 허용되지 않습니다. 다른 회원의 데이터를 수집하거나 서비스 운영을 방해해서도 안 됩니다.',
          ja: '嫌がらせ、差別、脅迫、性的または違法なコンテンツ、スパム、虚偽のレビュー、なりすまし、他人の自宅や個人情報の公開は認めません。他のメンバーのデータの収集や、サービスの妨害も禁止します。',
        },
      ],
    },
    {
      title: { en: 'Reports and blocking', ko: '신고와 차단', ja: '通報とブロック' },
      paragraphs: [
        {
          en: 'You can report content or a member, and block anyone. Content that three members report is hidden until a curator reviews it. Curators may hide content or suspend an account that breaks these terms.',
          ko: '콘텐츠나 회원을 신고하고 누구든 차단할 수 있습니다. 서로 다른 회원 3명이 신고한 콘텐츠는 큐레이터가 검토할 때까지 숨겨집니다. 큐레이터는 약관을 위반한 콘텐츠를 숨기거나 계정을 정지할 수 있습니다.',
          ja: 'コンテンツやメンバーの通報、ブロックができます。3人のメンバーが通報したコンテンツは、キュレーターが確認するまで非表示になります。キュレーターは規約に違反するコンテンツの非表示や、アカウントの停止を行うことがあります。',
        },
      ],
    },
    {
      title: { en: 'Meetups and crews', ko: '모임과 크루', ja: '食事会とクルー' },
      paragraphs: [
        {
          en: 'Members organise meetups and outings themselves. You must be 18 or over to host or join a meetup. We do not verify identities, book tables or handle payments. Meet in public, and leave if you feel unsafe.',
          ko: '모임과 나들이는 회원이 직접 엽니다. 모임은 만 18세 이상만 열거나 참여할 수 있습니다. 운영자는 신원 확인, 예약, 결제를 하지 않습니다. 공개된 장소에서 만나고, 불안하다면 자리를 떠나세요.',
          ja: '食事会やお出かけはメンバー自身が企画します。食事会の主催と参加は18歳以上の方に限ります。運営者は本人確認、予約、決済を行いません。人目のある場所で会い、不安を感じたらその場を離れてください。',
        },
      ],
    },
    {
      title: { en: 'Place information', ko: '장소 정보', ja: 'お店の情報' },
      paragraphs: [
        {
          en: 'Places, positions, opening hours, diets and translations come from public data, members and automatic tools, and may be wrong or out of date. If you have an allergy or a dietary need, ask the restaurant.',
          ko: '장소, 위치, 영업시간, 식단 정보와 번역은 공공 데이터, 회원, 자동 도구에서 가져오므로 틀리거나 오래되었을 수 있습니다. 알레르기나 식단 제한이 있다면 식당에 직접 확인해 주세요.',
          ja: 'お店、位置、営業時間、食事制限の情報と翻訳は、公開データ、メンバー、自動ツールによるもので、誤りや古い情報を含むことがあります。アレルギーや食事制限がある場合は、お店に直接ご確認ください。',
        },
        {
          en: 'The service is provided as it is, and may change or be interrupted. These terms do not limit rights that the law gives you.',
          ko: '서비스는 있는 그대로 제공되며 변경되거나 중단될 수 있습니다. 이 약관은 법이 보장하는 회원의 권리를 제한하지 않습니다.',
          ja: 'サービスは現状のまま提供され、変更または中断されることがあります。この規約は、法律で認められたお客様の権利を制限しません。',
        },
      ],
    },
    {
      title: { en: 'Leaving', ko: '탈퇴', ja: '退会' },
      paragraphs: [
        {
          en: 'You can download your data or delete your account at any time in Settings. When these terms change, the date at the top changes too.',
          ko: '언제든지 설정에서 데이터를 내려받거나 계정을 삭제할 수 있습니다. 약관이 바뀌면 상단의 날짜도 바뀝니다.',
          ja: '設定からいつでもデータのダウンロードやアカウントの削除ができます。規約を変更した場合は、上部の日付を更新します。',
        },
      ],
    },
  ],
};
