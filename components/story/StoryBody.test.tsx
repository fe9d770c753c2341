import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { AdaptersContext } from '@/adapters';

import { StoryBody } from './StoryBody';

function renderBody(body) {
  const openUrl = jest.fn(async () => {});
  render(
    <AdaptersContext value={{ system: { openUrl } }}>
      <StoryBody body={body} />
    </AdaptersContext>,
  );
  return openUrl;
}

describe('StoryBody', () => {
  it("loads only photos on the app's own server", () => {
    const urls = [
      '/media/own',
      'https://example.com/media/a',
      '//example.com/a',
      '/media/../me',
      'data:image/png;base64,AA',
    ];

    renderBody(urls.map((url) => `![](${url})`).join('\n\n'));

    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual(['/media/own']);
  });

  it('opens a web link', () => {
    const openUrl = renderBody('[Menu](https://example.com/menu)');

    fireEvent.press(screen.getByRole('link'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/menu');
  });

  it.each(['javascript:alert(1)', 'tel:0100000000', 'platepin://settings', '/settings', 'https://'])(
    'does not make %s a link',
    (url) => {
      renderBody(`[**Menu**](${url})`);

      expect(screen.getByText(/Menu/)).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  it('shows HTML as text', () => {
    renderBody('<b>Soup</b>');

    expect(screen.getByText('<b>Soup</b>')).toBeOnTheScreen();
  });

  it.each([
    ['nested quotes', `${'>'.repeat(9999)}a`],
    ['nested lists', `${'- '.repeat(4999)}a`],
    ['nested emphasis', `${'*a '.repeat(200)}${'a* '.repeat(200)}`],
    ['nested images', `${'!['.repeat(900)}a${'](/media/a)'.repeat(700)}`],
    ['thousands of list items', '- a\n'.repeat(2500)],
    ['hundreds of photos', '![](/media/a)'.repeat(300)],
    ['unclosed brackets', '['.repeat(10_000)],
    ['unclosed links', '[a]('.repeat(2500)],
  ])('renders %s in a few views', (_name, body) => {
    renderBody(body);

    expect(screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').length).toBeLessThan(20);
  });

  it('formats a story of the full length', () => {
    renderBody(
      '## Lunch\n\nA **long** paragraph about one bowl of noodles, and the queue for it.\n\n'.repeat(120),
    );

    expect(screen.getAllByRole('heading')).toHaveLength(120);
  });
});
