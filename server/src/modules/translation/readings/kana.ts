import { joinSyllable, splitSyllable } from './hangul.js';

/** Each entry is a mora in katakana, its Hepburn spelling and its Hangul spelling inside a word. */
const MORA_TABLE = `
アa아 イi이 ウu우 エe에 オo오 カka카 キki키 クku쿠 ケke케 コko코 ガga가 ギgi기 グgu구 ゲge게 ゴgo고
サsa사 シshi시 スsu스 セse세 ソso소 ザza자 ジji지 ズzu즈 ゼze제 ゾzo조 タta타 チchi치 ツtsu쓰 テte테 トto토
ダda다 ヂji지 ヅzu즈 デde데 ドdo도 ナna나 ニni니 ヌnu누 ネne네 ノno노 ハha하 ヒhi히 フfu후 ヘhe헤 ホho호
バba바 ビbi비 ブbu부 ベbe베 ボbo보 パpa파 ピpi피 プpu푸 ペpe페 ポpo포 マma마 ミmi미 ムmu무 メme메 モmo모
ヤya야 ユyu유 ヨyo요 ラra라 リri리 ルru루 レre레 ロro로 ワwa와 ヰi이 ヱe에 ヲo오 ヴvu부 ヵka카 ヶga가
ァa아 ィi이 ゥu우 ェe에 ォo오 ャya야 ュyu유 ョyo요 ヮwa와
キャkya캬 キュkyu큐 キョkyo쿄 ギャgya갸 ギュgyu규 ギョgyo교 シャsha샤 シュshu슈 シェshe셰 ショsho쇼
ジャja자 ジュju주 ジェje제 ジョjo조 ヂャja자 ヂュju주 ヂョjo조 チャcha차 チュchu추 チェche체 チョcho초
ニャnya냐 ニュnyu뉴 ニョnyo뇨 ヒャhya햐 ヒュhyu휴 ヒョhyo효 ビャbya뱌 ビュbyu뷰 ビョbyo뵤
ピャpya퍄 ピュpyu퓨 ピョpyo표 ミャmya먀 ミュmyu뮤 ミョmyo묘 リャrya랴 リュryu류 リョryo료
ファfa파 フィfi피 フェfe페 フォfo포 フュfyu퓨 ティti티 ディdi디 トゥtu투 ドゥdu두 テュtyu튜 デュdyu듀
ウィwi위 ウェwe웨 ウォwo워 イェye예 ヴァva바 ヴィvi비 ヴェve베 ヴォvo보 ツァtsa차 ツィtsi치 ツェtse체 ツォtso초
クァkwa콰 クィkwi퀴 クェkwe퀘 クォkwo쿼 グァgwa과 スィsi시 ズィzi지`;

const MORAE = new Map(
  [...MORA_TABLE.matchAll(/([ァ-ヶ]+)([a-z]+)([가-힣])/g)].map(([, kana = '', latin = '', hangul = '']) => [
    kana,
    { latin, hangul },
  ]),
);
const KANA_RUN = /[ァ-ヶ][ァ-ヶー]*/g;
const WORD_INITIALS: Record<string, string> = { ㅋ: 'ㄱ', ㅌ: 'ㄷ', ㅊ: 'ㅈ' };

export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));
}

function splitMorae(katakana: string): string[] {
  return (katakana.match(/.[ァィゥェォャュョ]?/g) ?? []).flatMap((mora) =>
    MORAE.has(mora) ? [mora] : [...mora],
  );
}

/** Whether `mora` only lengthens the vowel of `previousMora`, as in トウ, オオ, ユウ, ラー and マァ. */
function isVowelExtension(mora: string, previousMora = ''): boolean {
  const previousVowel = MORAE.get(previousMora)?.latin.at(-1);
  if (mora === 'ー') return true;
  if (mora === 'ウ') return previousVowel === 'o' || previousVowel === 'u';
  return 'オァィゥェォ'.includes(mora) && previousVowel === MORAE.get(mora)?.latin;
}

function listShortMorae(katakana: string): string[] {
  const shortMorae: string[] = [];
  let previousMora: string | undefined;
  for (const mora of splitMorae(katakana)) {
    const isExtension = isVowelExtension(mora, previousMora);
    if (!isExtension) shortMorae.push(mora);
    previousMora = isExtension ? undefined : mora;
  }
  return shortMorae;
}

/** Hepburn in lower case without long vowels, as on signs: トウキョウ → tokyo. Other characters are kept. */
export function romanizeKana(text: string): string {
  return convertToKatakana(text).replace(KANA_RUN, (run) =>
    listShortMorae(run)
      .map((mora, index, morae) => {
        if (mora === 'ン') return 'n';
        if (mora !== 'ッ') return MORAE.get(mora)?.latin ?? '';
        const nextLatin = MORAE.get(morae[index + 1] ?? '')?.latin ?? '';
        return nextLatin.startsWith('ch') ? 't' : (/^[^aeiou]/.exec(nextLatin)?.[0] ?? '');
      })
      .join(''),
  );
}

/**
 * Hangul by the Korean loanword orthography: トウキョウ → 도쿄. Other characters are kept.
 * Its rule for an initial k, t or ch applies only when `isNativeWord`, and so not to a particle or a foreign word.
 */
export function convertKanaToHangul(text: string, { isNativeWord } = { isNativeWord: true }): string {
  return convertToKatakana(text).replace(KANA_RUN, (run) => {
    const syllables: string[] = [];
    for (const mora of listShortMorae(run)) {
      const hangul = MORAE.get(mora)?.hangul;
      if (hangul) {
        const jamo = splitSyllable(hangul);
        const initial =
          (isNativeWord && syllables.length === 0 ? WORD_INITIALS[jamo.initial] : undefined) ?? jamo.initial;
        syllables.push(joinSyllable({ ...jamo, initial }));
      } else {
        const final = mora === 'ン' ? 'ㄴ' : 'ㅅ';
        syllables.push(joinSyllable({ ...splitSyllable(syllables.pop() ?? '으'), final }));
      }
    }
    return syllables.join('');
  });
}
