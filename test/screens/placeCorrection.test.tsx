import { screen } from '@testing-library/react-native';

import { createMember } from '../support/accounts';
import { createCurator, createOwnPlace } from '../support/curation';
import { enterText, pressControl, renderApp } from '../support/renderApp';

let curator;

beforeAll(async () => {
  curator = await createCurator();
});

describe('correcting a place', () => {
  it("sends only a member's changed field as a suggestion", async () => {
    const account = await createMember();
    const place = await createOwnPlace(account);
    await renderApp({ account, path: `/place/${place.id}` });

    await pressControl('Suggest a correction');
    await enterText('Name in Korean', '노점');
    await pressControl('Send suggestion');

    await screen.findByRole('button', { name: 'Suggest a correction' });
    const { items } = (await curator.http.get('/curator/place-suggestions')).data;
    expect(items.find((item) => item.place.id === place.id).correction).toEqual({
      nameTranslations: { ko: '노점' },
    });
  });

  it("shows a curator's correction at once", async () => {
    const place = await createOwnPlace(await createMember());
    await renderApp({ account: curator, path: `/place/${place.id}` });

    await pressControl('Correct this place');
    await enterText('Name on the sign', 'Chez Nous');
    await pressControl('Save');

    expect(await screen.findByText(/Chez Nous/)).toBeOnTheScreen();
  });
});
