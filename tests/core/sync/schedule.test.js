import { publishPost, schedulePost, unpublishPost } from '../../../src/commands/publish';
import { HOUR, MINUTE } from '../../../src/constants/timing';
import { startBlog } from '../../support/blog';

function newsletterOf(blog, options) {
  const [{ id, slug, name }] = blog.site.state.newsletters;
  return { id, slug, name, segment: 'all', emailOnly: false, ...options };
}

async function scheduled(options = () => ({})) {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  await blog.tap(schedulePost, localId, { publishAt: Date.parse('2027-01-06T12:00:00Z'), ...options(blog) });
  return { blog, localId };
}

test('Acceptance check 7: Schedule too soon', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  await expect(blog.tap(schedulePost, localId, { publishAt: blog.clock.now() + MINUTE })).rejects.toMatchObject({
    fields: { publishAt: 'Choose a time at least 2 minutes from now.' },
  });
  expect([await blog.ops(), blog.standIn.requests]).toEqual([[], []]);
});

test('scheduling and newsletters need Pro, whatever screen asks', async () => {
  const blog = await startBlog({ entitlement: null });
  const localId = await blog.draft('Low tide');
  const upgrade = { code: 'upgrade' };
  await expect(schedulePost(blog.ctx, { localId, publishAt: blog.clock.now() + HOUR })).rejects.toMatchObject(upgrade);
  await expect(publishPost(blog.ctx, { localId, newsletter: newsletterOf(blog) })).rejects.toMatchObject(upgrade);
});

test('a post can be rescheduled and unscheduled', async () => {
  const { blog, localId } = await scheduled();
  await blog.tap(schedulePost, localId, { publishAt: Date.parse('2027-01-07T08:30:00Z') });
  expect(blog.onSite()).toMatchObject([{ status: 'scheduled', publishedAt: '2027-01-07T08:30:00.000Z' }]);
  await blog.tap(unpublishPost, localId);
  expect(blog.onSite()).toMatchObject([{ status: 'draft', publishedAt: null }]);
});

test('publishing a scheduled post now dates it now', async () => {
  const { blog, localId } = await scheduled();
  await blog.tap(publishPost, localId);
  const [{ status, publishedAt, updatedAt }] = blog.onSite();
  expect([status, publishedAt]).toEqual(['published', updatedAt]);
});

test('a schedule that reaches the site late asks the writer, and neither retries nor publishes', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  blog.standIn.dropRequest();
  await blog.tap(schedulePost, localId, { publishAt: blog.clock.now() + 3 * MINUTE });
  await blog.clock.advance(4 * MINUTE);
  await blog.clock.advance(HOUR);
  expect(blog.onSite()).toMatchObject([{ status: 'draft', footer: null }]);
  expect(await blog.post(localId)).toMatchObject({ syncState: 'failed', failure: { kind: 'lateSchedule' } });
  await blog.tap(publishPost, localId);
  expect(blog.onSite()).toMatchObject([{ status: 'published' }]);
});

test.each([
  [false, 'published'],
  [true, 'sent'],
])(
  'a newsletter whose replies are all lost makes one post and one e-mail (e-mail only: %s)',
  async (emailOnly, status) => {
    const blog = await startBlog();
    const localId = await blog.draft('Low tide');
    blog.standIn.dropReply({ when: ({ method }) => method !== 'GET', times: Infinity });
    await blog.tap(publishPost, localId, { newsletter: newsletterOf(blog, { emailOnly }) });
    await blog.retry();
    await blog.retry();
    expect([blog.onSite().map((post) => post.status), blog.site.state.emails.length]).toEqual([[status], 1]);
    expect(await blog.post(localId)).toMatchObject({ syncState: 'clean', email: { status: expect.any(String) } });
  },
);

test('switching the newsletter off before publishing a scheduled post early sends no e-mail', async () => {
  const { blog, localId } = await scheduled((each) => ({ newsletter: newsletterOf(each) }));
  await blog.tap(publishPost, localId);
  expect([blog.onSite()[0].status, blog.site.state.emails]).toEqual(['published', []]);
});
