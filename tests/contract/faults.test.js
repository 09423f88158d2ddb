// The fault switches, through the proxy, so that they are known to do the same in front of either site.
import { REPLIES } from '../support/faults';
import { startFaultyProxy } from '../support/faultyProxy';
import { describeOnSites, unique } from './harness';

describeOnSites('Fault switches', (getSite) => {
  const CREATE = { method: 'POST', path: '/posts/' };
  let proxy, title, decision;
  const create = () => getSite().through(proxy.url).add('posts', { title });
  const made = async () => (await getSite().api.get('posts', { filter: `title:'${title}'` })).items.length;

  beforeEach(async () => {
    [title, decision] = [unique(), undefined];
    proxy = await startFaultyProxy({ target: getSite().url, decide: () => decision });
  });
  afterEach(() => proxy.close());

  test('a dropped reply has acted, and spoils only one request', async () => {
    proxy.dropReply(CREATE);
    await expect(create()).rejects.toThrow('fetch failed');
    expect(await made()).toBe(1);
    expect((await create()).status).toBe(201);
    expect(proxy.requests).toMatchObject([
      { method: 'POST', body: { posts: [{ title }] }, status: 201 },
      { status: 201 },
    ]);
  });

  test('a dropped request has not acted, and others pass until the faults are cleared', async () => {
    proxy.dropRequest({ ...CREATE, times: Infinity });
    await expect(create()).rejects.toThrow('fetch failed');
    await expect(create()).rejects.toThrow('fetch failed');
    expect((await getSite().through(proxy.url).get('posts')).status).toBe(200);
    proxy.clearFaults();
    await create();
    expect(await made()).toBe(1);
  });

  test('canned replies come in the order they were set, and act only when told to', async () => {
    proxy.conflict(CREATE);
    proxy.unauthorized();
    proxy.replyWith(REPLIES.tooManyRequests(7));
    proxy.actThenReplyWith(REPLIES.htmlPage(502));
    expect(await create()).toMatchObject({
      status: 409,
      error: { code: 'UPDATE_COLLISION', type: 'UpdateCollisionError' },
    });
    expect(await create()).toMatchObject({ status: 401, error: { code: 'UNKNOWN_ADMIN_API_KEY' } });
    expect((await create()).headers.get('retry-after')).toBe('7');
    expect(await made()).toBe(0);
    expect((await create()).status).toBe(502);
    expect(await made()).toBe(1);
  });

  test('a request can land after its caller gave up', async () => {
    const late = proxy.landLate(CREATE);
    await expect(create()).rejects.toThrow('fetch failed');
    expect(await made()).toBe(0);
    await late.release();
    expect(await made()).toBe(1);
  });

  test('a held or slow request is answered in the end', async () => {
    const held = proxy.hold(CREATE);
    const reply = create();
    await held.arrived;
    expect(await made()).toBe(0);
    held.release();
    expect((await reply).status).toBe(201);
    proxy.slow(20);
    expect((await create()).status).toBe(201);
  });

  test('decide() chooses for requests that no switch took', async () => {
    decision = { reply: REPLIES.serverError };
    proxy.unauthorized();
    expect([(await create()).status, (await create()).status]).toEqual([401, 500]);
  });
});
