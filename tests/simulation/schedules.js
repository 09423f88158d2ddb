import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/constants/timing';
import { REPLIES } from '../support/faults';

const weighted = (...pairs) => fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const is = fc.constant;
// Most actions fall on one post, since it is their pile-up that finds faults.
const story = weighted([3, is(0)], [1, fc.nat(2)]);
const action = (name, fields = {}) =>
  fc.record({ name: is(name), ...fields, thenSteps: weighted([3, fc.nat(6)], [3, fc.nat(25)], [2, is(120)]) });

const refusal = {
  status: 422,
  body: { errors: [{ type: 'ValidationError', message: 'Refused', context: 'Not today.' }] },
};

/** What happens to each request, in the form that tests/support/faults.js takes. */
export const FAULTS = {
  none: {},
  lostRequest: { drop: 'request' },
  lostReply: { drop: 'reply' },
  landsSoon: { drop: 'connection', delay: 300 },
  landsLate: { drop: 'connection', delay: 1500 },
  landsVeryLate: { drop: 'connection', delay: 7000 },
  slow: { delay: 1200 },
  serverError: { reply: REPLIES.serverError },
  gatewayErrorAfterActing: { reply: REPLIES.htmlPage(502), acts: true },
  throttled: { reply: REPLIES.tooManyRequests(2) },
  captivePortal: { reply: REPLIES.htmlPage(200) },
  unauthorized: { reply: REPLIES.unauthorized },
  tooLarge: { reply: REPLIES.htmlPage(413) },
  refused: { reply: refusal },
};

const anyFault = fc.constantFrom(...Object.keys(FAULTS));
const unknownOutcome = fc.constantFrom(
  'lostReply',
  'lostReply',
  'landsSoon',
  'landsLate',
  'landsVeryLate',
  'slow',
  'slow',
);

const field = fc.constantFrom('body', 'body', 'title', 'excerpt', 'tag', 'untag', 'alt', 'image');

const actions = weighted(
  [12, action('typeAndSave', { story, field })],
  [
    10,
    action('type', {
      story,
      field,
    }),
  ],
  [8, action('publish', { story, mail: fc.boolean() })],
  [5, action('save', { story })],
  [2, action('schedule', { story, mail: fc.boolean() })],
  [2, action('unpublish', { story })],
  [3, action('cancel', { story })],
  [2, action('remove', { story, undoAfterSteps: fc.option(fc.nat(12), { freq: 2 }) })],
  [2, action('open', { story })],
  [2, action('resolve', { story, keepMine: fc.boolean() })],
  [4, action('pull')],
  [5, action('retry')],
  [3, action('otherWriter', { story, change: fc.constantFrom('body', 'title', 'excerpt', 'tag', 'status', 'delete') })],
  [2, action('toggleNetwork')],
  [2, action('kill', { afterCalls: fc.nat(120) })],
  [1, action('moveClock', { by: fc.constantFrom(-2 * DAY, -HOUR, -10 * SECOND, 10 * MINUTE, 2 * DAY) })],
  [2, action('wait', { ms: fc.constantFrom(SECOND, 6 * SECOND, 4 * MINUTE) })],
);

/** Reads are mostly left alone, so that runs get as far as the writes, where the danger is. */
export const schedules = fc.record({
  actions: fc.array(actions, { minLength: 4, maxLength: 24, size: 'max' }),
  writeFaults: fc.array(weighted([3, is('none')], [4, unknownOutcome], [2, anyFault]), { maxLength: 14, size: 'max' }),
  readFaults: fc.array(weighted([9, is('none')], [1, anyFault]), { maxLength: 40, size: 'max' }),
});
