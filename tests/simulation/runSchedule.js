import assert from 'node:assert/strict';

import { connectSite, reconnectSite } from '../../src/commands/connect';
import { releaseAllPosts } from '../../src/commands/openPost';
import { retryNow } from '../../src/commands/outbox';
import { DAY, SECOND } from '../../src/constants/timing';
import { changeOnSite, postsOf } from './otherWriter';
import { createPhone } from './phone';
import { checkAcceptedWrite, checkOutcome } from './promises';
import { FAULTS } from './schedules';
import { createWriter } from './writer';

const LONGER_THAN_ANY_DELAY = 8 * SECOND;
const MOST_HEALING_ROUNDS = 6;

const newStory = (name, index) => ({
  token: `story${name}x${index}`,
  localId: `${name}-${index}`,
  savedVersions: [],
  typedWords: [],
  untappedWords: [],
  otherWords: [],
  otherChanges: new Set(),
  touchedMarkedDrafts: new Set(),
  emailIds: new Set(),
  findableMarkers: new Set(),
});

function createNetwork({ writeFaults, readFaults }, stories) {
  const network = { isFaulty: false, isDown: false, violations: [] };
  const left = { write: [...writeFaults], read: [...readFaults] };

  function watch({ body }, reply, fault) {
    if (!body?.posts || !reply || reply.status >= 300) return;
    const [post] = JSON.parse(reply.body).posts;
    const story = stories.find(({ token }) => post.title.includes(token));
    try {
      if (story)
        checkAcceptedWrite(story, body.posts[0], post, {
          isPrompt: !fault.delay,
          landedBeforeFailing: fault.drop === 'reply' || fault.acts,
        });
    } catch (error) {
      network.violations.push(error);
    }
  }

  network.decide = (request) => {
    if (network.isDown) return FAULTS.lostRequest;
    const fault = FAULTS[(network.isFaulty && left[request.method === 'GET' ? 'read' : 'write'].shift()) || 'none'];
    return { ...fault, after: (reply) => watch(request, reply, fault) };
  };
  return network;
}

/** Plays one schedule (schedules.js) in a world, heals the network, and throws if a promise was broken. */
export async function runSchedule(schedule, createWorld, name = '0000abcd') {
  const stories = [0, 1, 2].map((index) => newStory(name, index));
  const network = createNetwork(schedule, stories);
  const world = await createWorld(network.decide);
  const phone = createPhone(world, name);
  let words = 0;
  const newWord = () => `word${(words += 1)}x`;
  const credentials = { siteUrl: world.url, adminKey: world.adminKey };

  await phone.launch();
  const accountId = await phone.run(connectSite, credentials);
  const [{ id, slug }] = (await world.callSite('GET', 'newsletters/')).body.newsletters;
  const newsletter = { id, slug, name: slug, segment: 'all', emailOnly: false };
  const writer = createWriter({ world, phone, accountId, newWord, newsletter });

  async function relaunchIfKilled() {
    if (!phone.life.isDead) return;
    for (const story of stories) story.editor = null;
    await phone.launch();
    await phone.run(releaseAllPosts);
    phone.ctx.engine.wake({ retryNow: true });
  }

  /** Once the phone shows a post as a settled draft, nothing asked before may make it public. */
  async function observe() {
    if (phone.isMidTransaction()) return;
    for (const row of await phone.peek.all('SELECT * FROM posts', [])) {
      const story = stories.find(({ localId }) => localId === row.localId);
      if (story && row.notice?.includes('was not deleted')) story.isUncertain = true;
      if (story && !row.queued && row.status === 'draft') story.mayGoPublic = false;
      if (story && row.syncState === 'conflict')
        assert.ok(story.otherChanges.size, 'our own write was taken for a conflict');
    }
  }

  const around = {
    pull: () => void phone.ctx.engine.pullQuietly(accountId),
    retry: () => phone.run(retryNow),
    otherWriter: ({ story, change }) => changeOnSite(world, stories[story], change, newWord()),
    toggleNetwork: () => (network.isDown = !network.isDown),
    kill: ({ afterCalls }) => (phone.life.callsLeft = afterCalls),
    moveClock: ({ by }) => (phone.clockOffset += by),
    wait: ({ ms }) => world.wait(ms),
  };

  const unfinishedOps = () => phone.peek.all(`SELECT * FROM outbox WHERE errorKind IS NOT 'lateSchedule'`, []);

  async function heal() {
    await relaunchIfKilled();
    Object.assign(network, { isFaulty: false, isDown: false });
    phone.life.callsLeft = Infinity;
    for (const story of stories) await writer.close(story);
    await world.wait(LONGER_THAN_ANY_DELAY);
    await phone.run(reconnectSite, { accountId, ...credentials });
    for (let round = 0; round === 0 || (await unfinishedOps()).length; round += 1) {
      assert.ok(round < MOST_HEALING_ROUNDS, `the outbox does not empty: ${JSON.stringify(await unfinishedOps())}`);
      for (const op of await unfinishedOps()) {
        assert.ok(op.state !== 'failed' || op.lastError, 'an op stopped without saying why');
        const story = stories.find(({ localId }) => localId === op.postLocalId);
        if (op.state === 'conflict') await writer.resolve(story, { keepMine: round % 2 === 0 });
        else await phone.run(retryNow, { localId: op.postLocalId, opId: op.id });
      }
      await phone.run(({ engine }) => engine.wake());
      await observe();
      const spinning = (await unfinishedOps()).filter(({ errorKind }) => errorKind === 'collision');
      assert.equal(spinning.length, 0, 'an update cannot get through without the help of a pull');
      await phone.run(({ engine }) => engine.pullQuietly(accountId));
      // The daily sweep is what catches changes that do not move updated_at.
      phone.clockOffset += DAY;
      await phone.run(({ engine }) => engine.pull(accountId));
      await phone.run(({ engine }) => engine.wake());
    }
  }

  try {
    network.isFaulty = true;
    for (const action of schedule.actions) {
      await (around[action.name]?.(action) ?? writer[action.name]?.(stories[action.story], action));
      await world.steps(action.thenSteps);
      await relaunchIfKilled();
      await observe();
    }
    await heal();
    await observe();
    if (network.violations.length) throw network.violations[0];
    assert.deepEqual(phone.reportedErrors, []);
    for (const story of stories.filter(({ isStarted }) => isStarted))
      await checkOutcome(story, phone.peek, await postsOf(world, story));
  } finally {
    phone.shutDown();
    await world.close();
    for (const story of stories) {
      for (const post of await postsOf(world, story)) await world.callSite('DELETE', `posts/${post.id}/`);
    }
  }
}
