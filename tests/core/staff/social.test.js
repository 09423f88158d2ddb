import { addStaffToken } from '../../../src/commands/connect';
import { fetchPeople, fetchSocialList, fetchThread, readSocialList, setFollowing } from '../../../src/commands/social';
import { confirmPublicPosting, postNote, readNoteDraft } from '../../../src/commands/socialNotes';
import { MINUTE } from '../../../src/constants/timing';
import { accounts } from '../../../src/db/accounts';
import { REPLIES } from '../../support/faults';
import { httpTransport } from '../../support/httpTransport';
import { startStandIn } from '../../support/standIn';
import { connectAndPull, createTestClock, createTestContext } from '../../support/testContext';

const ADA = '@ada@social.example';
const SERVICE = { path: '/.ghost/activitypub/', times: Infinity };
const SENDING = { method: 'POST', path: '/actions/' };

let standIn, site, ctx, accountId;

const run = (command, args) => command(ctx, { accountId, ...args });
const post = (text, inReplyTo) => run(postNote, { text, inReplyTo });
const posted = () => site.state.socialPosts.filter(({ handle }) => handle === null).map(({ content }) => content);
const setAccount = (values) => ctx.db.write((tx) => accounts.update(tx, { id: accountId }, values));
const serviceRequests = () => standIn.requests.filter(({ path }) => path.startsWith(SERVICE.path));

async function load(list) {
  await run(fetchSocialList, { list });
  return run(readSocialList, { list });
}

/** The next send is cut off, and so is everything after it until the faults are cleared. */
function loseConnection(drop) {
  const sendsBefore = standIn.requests.filter(({ method }) => method === 'POST').length;
  const when = () => standIn.requests.filter(({ method }) => method === 'POST').length > sendsBefore;
  standIn[drop](SENDING);
  standIn.dropRequest({ when, times: Infinity });
}

beforeEach(async () => {
  const clock = createTestClock();
  standIn = await startStandIn({ now: clock.now });
  site = standIn.site;
  site.seed('socialAccounts', { handle: ADA, name: 'Ada', followedByMe: true });
  ctx = await createTestContext({ clock, transport: httpTransport });
  accountId = await connectAndPull(ctx, standIn);
  await run(confirmPublicPosting);
});

afterEach(async () => {
  expect((await accounts.find(ctx.db, { id: accountId })).needsReconnect).toBe(false);
  ctx.engine.stop();
  await standIn.close();
});

describe('reading', () => {
  test("a stranger's HTML becomes text, no picture is kept, and the feed is there offline", async () => {
    site.state.socialAccounts[0].avatarUrl = 'https://pictures.example/ada.png';
    const content = '<p>Fish &amp; <b>chips</b></p><img src="https://pictures.example/a.png"><script>run()</script>';
    site.seed('socialPosts', { handle: ADA, content });
    await load('feed');
    standIn.dropRequest({ times: Infinity });
    await expect(load('feed')).rejects.toThrow('cannot be reached');
    const items = await run(readSocialList, { list: 'feed' });
    expect(items).toMatchObject([{ kind: 'note', text: 'Fish & chips', details: { author: { name: 'Ada' } } }]);
    expect(JSON.stringify(items)).not.toContain('pictures.example');
  });

  test('the feed is paged, and a refresh drops what was deleted', async () => {
    for (let count = 0; count < 25; count += 1) site.seed('socialPosts', { handle: ADA, content: `${count}` });
    const { next } = await run(fetchSocialList, { list: 'feed' });
    await run(fetchSocialList, { list: 'feed', after: next });
    const texts = (await run(readSocialList, { list: 'feed' })).map(({ text }) => Number(text));
    expect(texts).toEqual(Array.from({ length: 25 }, (_, index) => 24 - index));
    site.state.socialPosts = [];
    expect(await load('feed')).toEqual([]);
  });

  test('a reply is found behind a page of other notifications, and leads to its thread', async () => {
    const own = site.seed('socialPosts', { content: 'Mine' });
    site.seed('socialPosts', { handle: ADA, content: 'Hers', in_reply_to_id: own.id });
    for (let count = 0; count < 25; count += 1)
      site.seed('socialAccounts', { handle: `@f${count}@x.example`, followsMe: true });
    const [reply] = await load('replies');
    expect(reply).toMatchObject({ kind: 'reply', text: 'Hers' });
    await post('Thanks', reply.id);
    expect((await run(fetchThread, { id: reply.id })).items.map(({ text }) => text)).toEqual([
      'Mine',
      'Hers',
      'Thanks',
    ]);
  });

  test('following and unfollowing can be repeated', async () => {
    const following = async () => (await run(fetchPeople)).items.map(({ handle }) => handle);
    for (const follow of [false, false, true, true]) {
      await run(setFollowing, { handle: ADA, follow });
      expect(await following()).toEqual(follow ? [ADA] : []);
    }
    expect((await run(fetchPeople, { search: ' ada@social.example ' })).items).toMatchObject([{ handle: ADA }]);
  });
});

describe('access', () => {
  const expectUnavailable = (words) =>
    expect(load('feed')).rejects.toMatchObject({ code: 'unavailable', message: expect.stringContaining(words) });

  test('every command takes a staff token', async () => {
    await setAccount({ staffTokenRef: null });
    for (const command of [fetchSocialList, readSocialList, fetchThread, fetchPeople, setFollowing, postNote]) {
      await expect(run(command, { list: 'feed', text: 'Hello' })).rejects.toThrow('needs a staff token');
    }
    expect(serviceRequests()).toEqual([]);
  });

  test('a Super Editor is told who may use it', async () => {
    await run(addStaffToken, { staffToken: site.addStaff('Super Editor') });
    await expectUnavailable('Owner and Administrators');
  });

  test('switched off, it is not asked', async () => {
    site.state.settings.social_web_enabled = false;
    await expectUnavailable('switched off');
    expect(serviceRequests()).toEqual([]);
  });

  test.each([
    [REPLIES.htmlPage(404), 'no Social Web service'],
    [REPLIES.htmlPage(200), 'no Social Web service'],
    [{ status: 401, body: { code: 'JWKS_MISSING' } }, 'not set up'],
    [{ status: 410, body: { code: 'INVALID_VERSION' } }, 'version'],
  ])('a missing or broken service is explained (%#)', async (reply, words) => {
    standIn.replyWith(reply, SERVICE);
    await expectUnavailable(words);
  });

  test('the identity token does not go to a public http address', async () => {
    await setAccount({ siteUrl: 'http://blog.example' });
    await expectUnavailable('unencrypted');
    expect(standIn.requests.filter(({ path }) => path.includes('identities'))).toEqual([]);
  });

  test('the service gets only an identity token, which is renewed when it expires', async () => {
    await load('feed');
    await ctx.clock.sleep(6 * MINUTE);
    await post('Later');
    expect(posted()).toHaveLength(1);
    expect(serviceRequests().every(({ headers }) => headers.authorization.startsWith('Bearer '))).toBe(true);
  });
});

describe('posting', () => {
  test('nothing is posted before the confirmation', async () => {
    await setAccount({ socialConfirmed: false });
    await expect(post('Hello')).rejects.toMatchObject({ code: 'confirm-public' });
    expect(serviceRequests()).toEqual([]);
  });

  test('a note has 1 to 500 characters, and a longer one is kept', async () => {
    await expect(post(' \n')).rejects.toThrow('Write something');
    await expect(post('a'.repeat(501))).rejects.toThrow('1 character over');
    expect((await run(readNoteDraft)).text).toHaveLength(501);
    await post('🌊'.repeat(500));
    expect(posted()).toHaveLength(1);
    expect(await run(readNoteDraft)).toEqual({ text: '', isUnconfirmed: false });
  });

  test('a double tap posts once', async () => {
    await Promise.allSettled([post('Hello'), post('Hello')]);
    expect(posted()).toHaveLength(1);
  });

  describe.each(['note', 'reply'])('a %s', (kind) => {
    const words = 'Fish & <chips>\n\n  today';
    let inReplyTo;

    beforeEach(async () => {
      site.seed('socialPosts', { handle: ADA, content: 'Lunch?' });
      inReplyTo = kind === 'reply' ? (await load('feed'))[0].id : undefined;
    });

    async function failToPost(drop) {
      loseConnection(drop);
      await expect(post(words, inReplyTo)).rejects.toThrow('Your words are kept');
      expect(await run(readNoteDraft, { inReplyTo })).toEqual({ text: words, isUnconfirmed: true });
      standIn.clearFaults();
    }

    test('that arrived behind a server error counts as posted', async () => {
      standIn.actThenReplyWith(REPLIES.htmlPage(502), SENDING);
      await post(words, inReplyTo);
      expect(posted()).toHaveLength(1);
    });

    test('whose answer was lost is not sent again, however much was posted since', async () => {
      await failToPost('dropReply');
      const parentId = site.state.socialPosts.at(-1).in_reply_to_id;
      for (let count = 0; count < 30; count += 1) site.seed('socialPosts', { content: 'x', in_reply_to_id: parentId });
      await post(words, inReplyTo);
      expect(posted()).toHaveLength(31);
      expect((await run(readNoteDraft, { inReplyTo })).text).toBe('');
    });

    test('that never arrived is sent again, even if the same words were posted before', async () => {
      await post(words, inReplyTo);
      await failToPost('dropRequest');
      await ctx.clock.sleep(6 * MINUTE);
      await post(words, inReplyTo);
      expect(posted()).toHaveLength(2);
    });

    test.each([
      ['while the writer is told to wait', 2],
      ['after it has been sent again', 6],
    ])('that lands late, %s, is posted once', async (_when, minutes) => {
      const late = standIn.landLate(SENDING);
      await expect(post(words, inReplyTo)).rejects.toThrow('Your words are kept');
      await ctx.clock.sleep(MINUTE);
      await expect(post(words, inReplyTo)).rejects.toThrow('try again in 5 minutes');
      await ctx.clock.sleep((minutes - 1) * MINUTE);
      const isSent = await post(words, inReplyTo).then(
        () => true,
        () => false,
      );
      await late.release();
      if (!isSent) await post(words, inReplyTo);
      expect(posted()).toHaveLength(1);
    });

    test('that was reworded after it arrived is not posted unawares', async () => {
      await failToPost('dropReply');
      await expect(post('Reworded', inReplyTo)).rejects.toThrow('was posted after all');
      expect(posted()).toHaveLength(1);
      await post('Reworded', inReplyTo);
      expect(posted()).toHaveLength(2);
    });
  });
});
