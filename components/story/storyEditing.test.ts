import fc from 'fast-check';

import { applyFormat, insertPhoto, removePhoto, replaceText, splitBody } from './storyEditing';
import { storyParser } from './storyMarkdown';

/** `markedText` marks the selection with ‹ and ›, and so does the result. */
function formatMarkedText(markedText, format) {
  const selection = { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 };
  const {
    text,
    selection: { start, end },
  } = applyFormat({ text: markedText.replace(/[‹›]/g, ''), selection }, format);
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

describe('applyFormat', () => {
  it.each([
    ['bold', 'a ‹rich› broth', 'a **‹rich›** broth'],
    ['bold', 'a **‹rich›** broth', 'a ‹rich› broth'],
    ['bold', 'a‹ rich ›broth', 'a **‹rich›** broth'],
    ['bold', 'a ‹›', 'a **‹›**'],
    ['italic', 'a **‹rich›** broth', 'a ***‹rich›*** broth'],
    ['italic', 'a ***‹rich›*** broth', 'a **‹rich›** broth'],
    ['heading', 'one\ntw‹›o\nthree', 'one\n## two‹›\nthree'],
    ['heading', '## tw‹›o', 'two‹›'],
    ['quote', '- tw‹›o', '> two‹›'],
    ['list', '‹one\ntwo›', '- one\n- two‹›'],
    ['link', 'the ‹menu›', 'the [menu](‹https://›)'],
  ])('applies %s to %j', (format, markedText, expected) => {
    expect(formatMarkedText(markedText, format)).toBe(expected);
  });

  it('writes bold that parses next to Japanese brackets and particles', () => {
    const { text } = applyFormat({ text: 'この「寿司」が好き', selection: { start: 2, end: 6 } }, 'bold');

    expect(storyParser.renderInline(text)).toBe('この「<strong>寿司</strong>」が好き');
  });
});

describe('inline photos', () => {
  it('go after the line that holds the cursor', () => {
    expect(insertPhoto('First line\nSecond line', 0, 3, 'key')).toBe(
      'First line\n\n![](/media/key)\n\nSecond line',
    );
  });

  it('leave both texts when removed', () => {
    expect(removePhoto('Before\n\n![](/media/key)\n\nAfter', 0)).toBe('Before\n\nAfter');
  });

  it('never change the text that is typed between them', () => {
    const body = '![](/media/first)\n\n![](/media/second)';
    const textArbitrary = fc.string({ unit: fc.constantFrom('\n', ' ', '한', '!', '[') });

    fc.assert(
      fc.property(fc.nat(2), textArbitrary, (textIndex, text) => {
        const { texts, photoKeys } = splitBody(replaceText(body, textIndex, text));
        expect([texts[textIndex], photoKeys]).toEqual([text, ['first', 'second']]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
