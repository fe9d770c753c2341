import { screen, waitFor } from '@testing-library/react-native';

import { addCrewMember, createCrew, createOuting, shareSpot } from '../support/crews';
import { moveToPastDate } from '../support/serverScripts';
import { rateAndSavePost } from '../support/postEditor';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

function switchAccount(device, { token, user }, path) {
  device.session = { token, userId: user.id, isOnboarded: true };
  return restartApp(device, path);
}

describe('an outing', () => {
  it('shows its creator and the member who replies yes a count of 1', async () => {
    const crew = await createCrew();
    const [creator, guest] = [await addCrewMember(crew), await addCrewMember(crew)];
    const path = `${crew.path}?section=outings`;
    await shareSpot(crew);
    const device = await renderApp({ account: creator, path });
    await pressControl('Plan an outing');
    await enterText('Title', 'Friday noodles');
    await pressControl(new RegExp(crew.place.nameOriginal));
    await pressControl('Create outing');
    await screen.findByRole('heading', { name: 'Friday noodles' });
    await switchAccount(device, guest, path);

    await pressControl('Going', 'radio');

    expect(await screen.findByText('1 going')).toBeOnTheScreen();
    await switchAccount(device, creator, path);
    expect(await screen.findByText('1 going')).toBeOnTheScreen();
  });

  it("shows another member's reply on the open screen", async () => {
    const crew = await createCrew();
    const member = await addCrewMember(crew);
    const outing = await createOuting(crew);
    await renderApp({ account: crew.owner, path: `/outing/${outing.id}` });
    await screen.findByText('No replies yet');

    await member.http.put(`/outings/${outing.id}/rsvp`, { response: 'maybe' });

    expect(await screen.findByText('1 maybe')).toBeOnTheScreen();
  });

  it('shows its new title after an edit', async () => {
    const crew = await createCrew();
    await renderApp({ account: crew.owner, path: `/outing/${(await createOuting(crew)).id}` });
    await pressControl('More options');
    await pressControl('Edit outing');
    await enterText('Title', 'Kalguksu night');

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Kalguksu night' })).toBeOnTheScreen();
  });

  it('saves a first post with the visibility that was chosen for the review', async () => {
    const crew = await createCrew();
    const outing = await createOuting(crew);
    await moveToPastDate('outings', outing.id, '2026-03-14');
    await renderApp({ account: crew.owner, path: `/outing/${outing.id}` });
    await pressControl('Write a review');
    await pressControl(/^Everyone/);

    await rateAndSavePost();

    await waitFor(async () =>
      expect((await crew.owner.http.get('/me/posts')).data.items).toMatchObject([{ visibility: 'public' }]),
    );
  });

  it('takes no replies once it is cancelled', async () => {
    const crew = await createCrew();
    await renderApp({ account: crew.owner, path: `/outing/${(await createOuting(crew)).id}` });
    await pressControl('More options');
    await pressControl('Cancel outing');

    await pressConfirmationButton('Cancel outing');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Going' })).toBeNull();
  });
});
