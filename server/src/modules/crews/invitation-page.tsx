import type { Response } from 'express';
import type { LabelMap, Language } from '../../language.js';
import { sendNoticePage } from '../../web/notice-page.js';
import { OpenInAppLink } from '../../web/open-in-app-link.js';

const TITLE: LabelMap = {
  en: 'You’re invited to a crew',
  ko: '크루에 초대받았어요',
  ja: 'クルーに招待されました',
};

const MESSAGE: LabelMap = {
  en: 'Crews share their favourite spots and plan outings together. Open this link on a phone that has Platepin.',
  ko: '크루에서 맛집을 공유하고 함께 나들이를 계획해요. Platepin이 설치된 휴대폰에서 열어 주세요.',
  ja: 'クルーではお店を共有したり、お出かけを計画したりできます。Platepinが入ったスマートフォンで開いてください。',
};

/** Reads nothing about the crew, not even whether it exists, because a crew's card needs a session. */
export function sendInvitationPage(response: Response, crewId: string, language: Language): void {
  const action = <OpenInAppLink path={`invite/${crewId}`} language={language} />;
  sendNoticePage(response, { language, title: TITLE[language], message: MESSAGE[language], action });
}
