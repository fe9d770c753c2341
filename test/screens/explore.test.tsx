import { act, screen, waitFor } from '@testing-library/react-native';
import { addMonths, format } from 'date-fns';
import { router } from 'expo-router';

import { getMapState } from '../fakes/FakeMap';
import { createMember, positions } from '../support/accounts';
import { buildLabels, createCurator, createGallery } from '../support/curation';
import { pressControl, renderApp } from '../support/renderApp';

let curator;

beforeAll(async () => {
  curator = await createCurator();
});

async function createFestival(name, monthOffset) {
  const date = format(addMonths(new Date(), monthOffset), 'yyyy-MM-15');
  const texts = { names: buildLabels(name), description: buildLabels('Forty stalls.'), address: '' };
  await curator.http.post('/curator/festivals', {
    ...texts,
    ...positions.seoul,
    categoryId: 'market',
    startDate: date,
    endDate: date,
  });
}

describe('Explore', () => {
  it("leads from the map's compass to a gallery's posts and their map", async () => {
    const gallery = await createGallery(curator, buildLabels('Winter soups'));
    await renderApp({ account: await createMember() });

    await pressControl('Explore');
    await pressControl(/Winter soups/);
    await screen.findByText('Second bowl');
    await pressControl('Show on a map');

    await screen.findByTestId('places-map');
    const countPins = () => getMapState().markers.reduce((total, { count = 1 }) => total + count, 0);
    await waitFor(() => expect(countPins()).toBe(gallery.posts.length));
  });

  it("shows a gallery in the member's language, with English as the fallback", async () => {
    const { id } = await createGallery(curator, buildLabels('Markets', '시장 한 바퀴'));

    await renderApp({ account: await createMember(), path: `/gallery/${id}`, language: 'ko' });

    expect(await screen.findByText('시장 한 바퀴')).toBeOnTheScreen();
    expect(screen.getByText('In English only')).toBeOnTheScreen();
  });

  it('offers one Retry while offline', async () => {
    const device = await renderApp({ account: await createMember(), path: '/settings' });
    await device.setOnline(false);
    await act(async () => router.push('/explore'));

    await screen.findByText('Can’t reach Platepin');

    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });

  it('filters festivals by month', async () => {
    await createFestival('Earlier fair', 1);
    await createFestival('Later fair', 2);
    await renderApp({ account: await createMember(), path: '/festival' });
    await screen.findByText('Earlier fair');

    await pressControl(format(addMonths(new Date(), 2), 'MMM'), 'checkbox');

    await screen.findByText('Later fair');
    expect(screen.queryByText('Earlier fair')).toBeNull();
  });
});
