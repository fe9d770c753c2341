import { buildSearchPatterns, buildSearchText } from './textSearch';

function isMatch(query: string, ...fields: string[]) {
  return buildSearchPatterns(query).every((pattern) => pattern.test(buildSearchText(fields)));
}

it.each([
  ['김밥', '충무김밥집'],
  ['김밥'.normalize('NFD'), '김밥'],
  ['명동교자', '명동 교자'],
  ['명동ㄱ', '명동교자'],
  ['寿司', '回転寿司まる'],
  ['ﾗｰﾒﾝ', 'らーめん'],
  ['bun dau', 'Bún đậu'],
  ['myeongdong', 'Myeong-dong Kyoja'],
  ['lambre', 'Café de L’Ambre'],
  ['ส้มตำ', 'ร้านส้มตำ'],
  ['(tea*', 'Green tea'],
])('finds %s in %s', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

it.each([
  ['パン', 'ハン'],
  ['tea', 'Steak'],
  ['green coffee', 'Green tea'],
])('does not find %s in %s', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

it('does not match across two fields', () => {
  expect(isMatch('김밥', '돌김', '밥집')).toBe(false);
});
