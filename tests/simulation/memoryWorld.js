import { setImmediate as quiet } from 'node:timers/promises';

import { AxiosHeaders } from 'axios';

import { createSite } from '../../src/demo/site';
import { siteAdapter } from '../../src/demo/site/adapter';

const START = Date.parse('2027-01-06T09:00:00.400Z');
const ONE_WAY = 30;
// A step does not wait longer than this for something to happen, so that steps do not skip whole backoffs.
const LONGEST_STEP = 1500;

/** The in-memory site and network under a virtual clock. `decide(request)` gives each request's fault. */
export function createMemoryWorld(decide) {
  let elapsed = 0;
  let timers = [];
  const now = () => START + elapsed;
  const site = createSite({ url: 'https://blog.example', now });
  const adapter = siteAdapter(site);

  function schedule(task, ms) {
    const timer = { task, at: elapsed + ms };
    timers.push(timer);
    return () => void (timers = timers.filter((each) => each !== timer));
  }
  const sleep = (ms) => new Promise((resolve) => schedule(resolve, ms));

  async function runNext(deadline) {
    await quiet();
    const next = timers.reduce((first, timer) => (!first || timer.at < first.at ? timer : first), null);
    if (!next || next.at > deadline) return false;
    timers = timers.filter((each) => each !== next);
    elapsed = Math.max(elapsed, next.at);
    next.task();
    return true;
  }

  async function transport(config) {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const fault = decide({ method: config.method.toUpperCase(), url: config.url, body });
    const lost = () => Object.assign(new Error('Network Error'), { config });
    await sleep(ONE_WAY);
    if (fault.drop === 'request') throw lost();
    const acted = sleep(fault.delay ?? 0).then(async () => {
      const response = fault.reply && !fault.acts ? null : await adapter(config);
      fault.after?.(response && { status: response.status, body: response.data });
      return response;
    });
    if (fault.drop === 'connection') throw lost();
    const response = await acted;
    await sleep(ONE_WAY);
    if (fault.drop) throw lost();
    if (!fault.reply) return response;
    const { status, headers, body: data } = fault.reply;
    return { status, headers: AxiosHeaders.from(headers), data, config };
  }

  return {
    url: site.url,
    adminKey: site.keys.adminKey,
    transport,
    clock: { now, elapsed: () => elapsed, sleep, schedule },
    callSite: async (method, path, body) => site.call(method, path, body),
    async steps(count) {
      for (let left = count; left > 0 && (await runNext(elapsed + LONGEST_STEP)); left -= 1);
    },
    async wait(ms) {
      const deadline = elapsed + ms;
      while (await runNext(deadline));
      elapsed = deadline;
    },
    async until(promise) {
      let isSettled = false;
      const settle = () => (isSettled = true);
      promise.then(settle, settle);
      await quiet();
      while (!isSettled) {
        if (!(await runNext(Infinity)) && !isSettled) throw new Error('The app is stuck waiting for nothing.');
        await quiet();
      }
      return promise;
    },
    close() {},
  };
}
