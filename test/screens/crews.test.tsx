import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../support/accounts';
import { addCrewMember, createCrew, createOuting, shareSpot } from '../support/crews';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

describe('a crew', () => {
  it('opens with its owner as the only member once it is created', async () => {
    await renderApp({ account: await createMember(), path: '/crews' });
    await pressControl('Create');
    await enterText('Name', 'Dumpling League');

    await pressControl('Create crew');

    expect(await screen.findByRole('heading', { name: 'Dumpling League' })).toBeOnTheScreen();
    expect(screen.getByText('1 member · Seoul')).toBeOnTheScreen();
  });

  it('is found by name and shows its sections after joining', async () => {
    const name = `노포 ${randomUUID().slice(0, 8)}`;
    await createCrew({ name });
    await renderApp({ account: await createMember(), path: '/crews' });
    await enterText('Search crews by name', name);
    await pressControl(new RegExp(name));

    await pressControl('Join crew');

    expect(await screen.findByRole('tab', { name: 'Outings' })).toBeOnTheScreen();
  });

  it('lists a requester as a member once the owner approves', async () => {
    const crew = await createCrew({ joinMode: 'approval' });
    await addCrewMember(crew);
    await renderApp({ account: crew.owner, path: crew.path });
    await pressControl('Review');

    await pressControl('Approve Mate');

    expect(await screen.findByRole('button', { name: 'Options for Mate' })).toBeOnTheScreen();
  });

  it('shares an invitation with its name and link', async () => {
    const crew = await createCrew();
    const device = await renderApp({ account: crew.owner, path: `${crew.path}?section=members` });

    await pressControl('Invite friends');

    expect(device.sharedTexts).toEqual([
      `Join my crew “Test crew” on Platepin: ${process.env.TEST_API_URL}/invite/${crew.id}`,
    ]);
  });

  it('opens from an invitation', async () => {
    const crew = await createCrew();

    await renderApp({ account: await createMember(), path: `/invite/${crew.id}` });

    expect(await screen.findByRole('heading', { name: 'Test crew' })).toBeOnTheScreen();
  });

  it('is unavailable from a truncated invitation', async () => {
    await renderApp({ account: await createMember(), path: '/invite/344a6e5e-63a5' });

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  it('passes to the member whom the owner chooses', async () => {
    const crew = await createCrew();
    const member = await addCrewMember(crew);
    await renderApp({ account: crew.owner, path: `${crew.path}?section=members` });
    await pressControl('Options for Mate');
    await pressControl('Make owner');

    await pressConfirmationButton('Make owner');

    await waitFor(async () => expect((await member.http.get(`/crews/${crew.id}`)).data.isOwner).toBe(true));
  });

  it('closes its content on the open screen of a removed member', async () => {
    const crew = await createCrew();
    const member = await addCrewMember(crew);
    await createOuting(crew);
    await renderApp({ account: member, path: `${crew.path}?section=outings` });
    await screen.findByText('Mandu night');

    await crew.owner.http.delete(`/crews/${crew.id}/members/${member.user.id}`);

    expect(await screen.findByText('Members only')).toBeOnTheScreen();
    expect(screen.queryByText('Mandu night')).toBeNull();
  });
});

describe('a spot', () => {
  it('is shared with a note from Place Detail', async () => {
    const crew = await createCrew();
    const device = await renderApp({ account: crew.owner, path: `/place/${crew.place.id}` });
    await pressControl('Share to crew');
    await pressControl(/Test crew/);
    await enterText('Note (optional)', 'Ask for extra kimchi');

    await pressControl('Share');

    await screen.findByText('Shared with your crew');
    await restartApp(device, `${crew.path}?section=spots`);
    expect(await screen.findByText('Ask for extra kimchi')).toBeOnTheScreen();
  });

  it('keeps a typed note when its sheet is dismissed', async () => {
    const crew = await createCrew();
    await renderApp({ account: crew.owner, path: `/place/${crew.place.id}` });
    await pressControl('Share to crew');
    await pressControl(/Test crew/);
    await enterText('Note (optional)', 'Ask for extra kimchi');

    await pressControl('Close');
    await pressControl('Share to crew');
    await pressControl(/Test crew/);

    expect(await screen.findByDisplayValue('Ask for extra kimchi')).toBeOnTheScreen();
  });

  it('keeps its note when its author shares the place again', async () => {
    const crew = await createCrew();
    await shareSpot(crew);
    await renderApp({ account: crew.owner, path: `/place/${crew.place.id}` });
    await pressControl('Share to crew');
    await pressControl(/Test crew/);

    await pressControl('Share');

    await screen.findByText('Shared with your crew');
    const { data } = await crew.owner.http.get(`/crews/${crew.id}/spots`);
    expect(data.items).toMatchObject([{ note: 'Go early' }]);
  });

  it("shows another member's vote on the open screen", async () => {
    const crew = await createCrew();
    const member = await addCrewMember(crew);
    await shareSpot(crew);
    await renderApp({ account: crew.owner, path: `${crew.path}/vote` });
    await screen.findByText('0 votes');

    await member.http.put(`/crews/${crew.id}/vote`, { placeId: crew.place.id });

    expect(await screen.findByText('1 vote')).toBeOnTheScreen();
  });

  it('is offered for the next outing once it leads the vote', async () => {
    const crew = await createCrew();
    await shareSpot(crew);
    await renderApp({ account: crew.owner, path: `${crew.path}/vote` });
    await pressControl(new RegExp(crew.place.nameOriginal), 'radio');

    await pressControl('Plan an outing at the top spot');

    expect(await screen.findByRole('button', { name: 'Change place' })).toBeOnTheScreen();
  });

  it('is listed in the crew layer of the Home Map', async () => {
    const crew = await createCrew();
    await shareSpot(crew);
    await renderApp({ account: crew.owner });

    await pressControl('Crew spots', 'checkbox');

    expect(await screen.findByText('1 spot')).toBeOnTheScreen();
    expect(screen.getByText('Test crew')).toBeOnTheScreen();
  });
});
