import type { LabelMap, Language } from '../language.js';

const LABEL: LabelMap = { en: 'Open in Platepin', ko: 'Platepin에서 열기', ja: 'Platepinで開く' };

/** Uses the app's scheme, because a universal link to the page's own host would stay in the browser. */
export function OpenInAppLink({ path, language }: { path: string; language: Language }) {
  return (
    <a className="button" href={`platepin://${path}`}>
      {LABEL[language]}
    </a>
  );
}
