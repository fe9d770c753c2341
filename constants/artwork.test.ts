import { getCategoryArtwork, getTagArtwork } from '@/constants/artwork';

describe('getCategoryArtwork', () => {
  it('uses the most specific category that has an artwork', () => {
    expect(getCategoryArtwork(['unlisted', 'noodles', 'korean'])).toBe('noodles');
  });

  it('falls back to the restaurant artwork', () => {
    expect(getCategoryArtwork([])).toBe('restaurant');
  });
});

describe('getTagArtwork', () => {
  it('gives a tag the artwork of the category with the same id', () => {
    expect(getTagArtwork('sushi')).toBe(getCategoryArtwork(['sushi']));
  });

  it('falls back to the restaurant artwork', () => {
    expect(getTagArtwork('date-night')).toBe('restaurant');
  });
});
