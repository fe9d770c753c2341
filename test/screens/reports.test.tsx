// Test files run in parallel on one server, which has one report queue. Every test that sends a report belongs here.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createMember, createPost, listNearbyPlaces } from '../support/accounts';
import { createMeetupChat, sendMessages } from '../support/chats';
import { createCurator } from '../support/curation';
import {
  enterText,
  pressConfirmationButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

let curator;

beforeAll(async () => {
  curator = await createCurator();
});

/** Empties the queue, so that its buttons belong to the one new report. */
async function dismissOpenReports() {
  for (const { targetType, targetId } of (await curator.http.get('/curator/reports?limit=100')).data.items) {
    await curator.http.post('/curator/report-decisions', { targetType, targetId, decision: 'restore' });
  }
}

async function createOnlyReport() {
  await dismissOpenReports();
  const author = await createMember({ displayName: 'Coupon seller' });
  const post = await createPost(author, (await listNearbyPlaces(author)).slice(0, 1), {
    body: 'Buy coupons',
  });
  await (
    await createMember()
  ).http.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  return { author, post };
}

describe('reporting', () => {
  it('sends a report with a reason', async () => {
    const { user } = await createMember();
    await renderApp({ account: await createMember(), path: `/user/${user.id}` });

    await pressControl('More options');
    await pressControl('Report');
    await pressControl('Spam or ads', 'checkbox');
    await pressControl('Send report');

    expect(await screen.findByText('Thanks. We’ve received your report.')).toBeOnTheScreen();
  });

  it("gives the reasons' space to a report's details while the keyboard is open", async () => {
    await renderApp({ account: await createMember(), path: `/user/${crypto.randomUUID()}` });
    const selectOpenKeyboardState = (selector) => selector({ isVisible: true, height: 300 });

    await jest.mocked(useKeyboardState).withImplementation(selectOpenKeyboardState, async () => {
      await pressControl('Report');
      await screen.findByLabelText('Details (optional)');
    });

    expect(screen.queryByText('Spam or ads')).toBeNull();
  });

  it("keeps a report's details when its sheet is closed", async () => {
    await renderApp({ account: await createMember(), path: `/user/${crypto.randomUUID()}` });
    await pressControl('Report');
    await enterText('Details (optional)', 'Sends adverts');
    await act(async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)));

    await pressControl('Report');

    expect(await screen.findByLabelText('Details (optional)')).toHaveDisplayValue('Sends adverts');
  });

  it('reports a member who has blocked the viewer', async () => {
    const [account, blocker] = await Promise.all([createMember(), createMember()]);
    await blocker.http.put(`/blocks/${account.user.id}`);
    await renderApp({ account, path: `/user/${blocker.user.id}` });

    await pressControl('Report');
    await pressControl('Spam or ads', 'checkbox');
    await pressControl('Send report');

    expect(await screen.findByText('Thanks. We’ve received your report.')).toBeOnTheScreen();
  });

  it('reports a message from its menu', async () => {
    const { host, guest, chatId } = await createMeetupChat();
    await sendMessages(host, chatId, ['Buy followers']);
    await renderApp({ account: guest, path: `/chat/${chatId}` });

    await pressControl(/Buy followers/);
    await pressControl('Report');
    await pressControl('Spam or ads', 'checkbox');
    await pressControl('Send report');

    expect(await screen.findByText(/We’ve received your report/)).toBeOnTheScreen();
  });

  it('tells the author that a post is under review after three reports', async () => {
    const author = await createMember();
    const post = await createPost(author, (await listNearbyPlaces(author)).slice(0, 1), {
      body: 'Rich broth.',
    });
    const device = await renderApp({ account: author, path: `/post/${post.id}` });
    await screen.findByText('Rich broth.');
    const reporters = await Promise.all([createMember(), createMember(), createMember()]);
    for (const { http } of reporters) await http.post('/reports', { targetType: 'post', targetId: post.id });

    await restartApp(device, `/post/${post.id}`);

    expect(await screen.findByText(/^Under review/)).toBeOnTheScreen();
  });
});

describe('the report queue', () => {
  it('hides a reported post', async () => {
    const { post } = await createOnlyReport();
    await renderApp({ account: curator, path: '/curator/reports' });
    await screen.findByText('Buy coupons');

    await pressControl('Hide');

    await screen.findByText('All caught up');
    await expect(curator.http.get(`/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });
  });

  it('shows the reported text of a post that its author has edited', async () => {
    const { author, post } = await createOnlyReport();
    await author.http.patch(`/posts/${post.id}`, { body: 'Nice soup' });

    await renderApp({ account: curator, path: '/curator/reports' });

    expect(await screen.findByText('Buy coupons')).toBeOnTheScreen();
    expect(screen.getByText('Nice soup')).toBeOnTheScreen();
  });

  it('tells the author that a hidden post was removed', async () => {
    const { author, post } = await createOnlyReport();
    await curator.http.post('/curator/report-decisions', {
      targetType: 'post',
      targetId: post.id,
      decision: 'hide',
    });

    await renderApp({ account: author, path: `/post/${post.id}` });

    expect(await screen.findByText(/^A curator removed this/)).toBeOnTheScreen();
  });

  it('asks before hiding a meetup, which cancels it', async () => {
    await dismissOpenReports();
    const host = await createMember();
    const [place] = await listNearbyPlaces(host);
    const startsAt = addDays(new Date(), 2).toISOString();
    const input = { placeId: place.id, startsAt, seats: 4, language: 'en' };
    const { id } = (await host.http.post('/meetups', input)).data;
    await curator.http.post('/reports', { targetType: 'meetup', targetId: id, reason: 'spam' });
    await renderApp({ account: curator, path: '/curator/reports' });

    await pressControl('Hide');
    await pressConfirmationButton('Hide');

    await screen.findByText('All caught up');
    expect((await host.http.get(`/meetups/${id}`)).data.status).toBe('cancelled');
  });

  it('suspends an author after a confirmation', async () => {
    const { author } = await createOnlyReport();
    await renderApp({ account: curator, path: '/curator/reports' });

    await pressControl('Suspend the author');
    await pressConfirmationButton('Suspend');

    await screen.findByText('All caught up');
    await expect(author.http.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});
