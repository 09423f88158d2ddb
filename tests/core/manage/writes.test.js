import { refusalOf } from '../../support/manageForms';
import { managedSite } from './setup';

let site, line, manage;
beforeEach(async () => {
  ({ site, line, manage } = await managedSite());
});

async function loseReply(saving) {
  line.losesWriteReply = true;
  expect((await refusalOf(saving())).root).toMatch(/may have been made/);
}

test('offline, a save says that it needs a connection, and the same form saves later', async () => {
  const form = await manage.open('tags');
  line.isDown = true;
  expect((await refusalOf(form.save({ name: 'Travel' }))).root).toMatch(/needs a connection/);
  line.isDown = false;
  await form.save({ name: 'Travel', accent_color: 'ffb800' });
  expect(await manage.cached('tags')).toMatchObject([{ name: 'Travel', accent_color: '#ffb800' }]);
});

test('what is typed after a lost reply goes into the item that was made, however many replies are lost', async () => {
  const form = await manage.open('tags');
  await loseReply(() => form.save({ name: 'Travle' }));
  await loseReply(() => form.save({ name: 'Travel' }));
  await form.save({ name: 'Travel', description: 'Away' });
  expect(site.state.tags).toMatchObject([{ name: 'Travel', description: 'Away' }]);
});

test('a new form cannot repeat a name', async () => {
  await loseReply(() => manage.create('tags', { name: 'Travel' }));
  expect((await refusalOf(manage.create('tags', { name: ' travel ' }))).name).toMatch(/already has this name/);
  expect(site.state.tags).toHaveLength(1);
});

test("an offer's terms are not reported as changed when only its first try landed", async () => {
  const form = await manage.open('offers');
  await loseReply(() => form.save({ name: 'Spring', code: 'spring', percent: '10' }));
  expect((await refusalOf(form.save({ name: 'Spring', code: 'spring', percent: '20' }))).root).toMatch(/no longer/);
  expect(site.state.offers).toMatchObject([{ amount: 10 }]);
});

test('an edit that landed is not sent again, and can be taken back in the same form', async () => {
  const form = await manage.open('tags', site.seed('tags', { name: 'Old' }).id);
  await loseReply(() => form.save({ name: 'New' }));
  await form.save({ name: 'New' });
  expect(line.writes).toHaveLength(1);
  await form.save({ name: 'Old' });
  expect(site.state.tags[0].name).toBe('Old');
});

test("an edit sends only what changed, so a colleague's edit stays", async () => {
  const member = site.seed('members', { email: 'ada@example.com', labels: ['Oslo, Norway'] });
  const form = await manage.open('members', member.id);
  member.note = 'From the desk';
  await form.save({ labels: 'Oslo, Norway, vip' });
  expect(line.writes.map((write) => write.body)).toEqual([
    { members: [{ labels: [{ name: 'Oslo, Norway' }, { name: 'vip' }] }] },
  ]);
  expect(await manage.cached('members')).toMatchObject([{ note: 'From the desk' }]);
});

test("a list keeps a colleague's additions and removals, also when a reply is lost and the writer thinks again", async () => {
  const tier = site.state.tiers[1];
  tier.benefits = ['Archive', 'Badge'];
  const form = await manage.open('tiers', tier.id);
  tier.benefits = ['Archive', 'Comments'];
  await loseReply(() => form.save({ benefits: 'Discount\nArchive\nBadge' }));
  expect(site.state.tiers[1].benefits).toEqual(['Discount', 'Archive', 'Comments']);
  await form.save({ benefits: 'Events\nArchive\nBadge' });
  expect(site.state.tiers[1].benefits).toEqual(['Events', 'Archive', 'Comments']);
});

test('a delete that landed is not sent again, and stops billing only when asked to', async () => {
  const form = await manage.open('members', site.seed('members', { email: 'ada@example.com', status: 'paid' }).id);
  await loseReply(() => form.apply('Delete and stop billing'));
  await form.apply('Delete and stop billing');
  expect(line.writes).toMatchObject([{ method: 'delete', params: { cancel: true } }]);
  expect(await manage.cached('members')).toEqual([]);
});

test('editing what was deleted on the site says so, and drops it from the list', async () => {
  const form = await manage.open('tags', site.seed('tags', { name: 'Old' }).id);
  site.state.tags = [];
  expect((await refusalOf(form.save({ name: 'New' }))).root).toMatch(/does not have/);
  expect(await manage.cached('tags')).toEqual([]);
});

test.each([
  ['tags', { name: ' ', accent_color: 'blue', description: 'x'.repeat(501) }, ['name', 'description', 'accent_color']],
  ['members', { email: 'ada at example' }, ['email']],
  [
    'tiers',
    { name: 'Gold', monthly_price: '1,299', trial_days: '1.5' },
    ['monthly_price', 'yearly_price', 'trial_days'],
  ],
  ['offers', { name: 'A', code: 'a', type: 'fixed', discount: '5.01' }, ['discount']],
  ['offers', { name: 'A', code: 'a', percent: '5', cadence: 'year', duration: 'repeating', months: '2' }, ['duration']],
])('%s: %j is refused before anything is sent', async (kind, typed, fields) => {
  expect(Object.keys(await refusalOf(manage.create(kind, typed)))).toEqual(fields);
  expect(line.writes).toEqual([]);
});

test('a tier in yen can be renamed, but not repriced', async () => {
  const { id } = site.seed('tiers', { name: 'Yen', currency: 'JPY', monthly_price: 500, yearly_price: 5000 });
  await manage.edit('tiers', id, { name: 'Tokyo' });
  expect((await refusalOf(manage.edit('tiers', id, { monthly_price: '600' }))).monthly_price).toMatch(/JPY/);
  expect(site.state.tiers.at(-1)).toMatchObject({ name: 'Tokyo', monthly_price: 500 });
});
