import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { connectSite } from '../../src/commands/connect';
import { refreshForm } from '../../src/commands/manage/forms';
import { accounts } from '../../src/db/accounts';
import { getRuntime } from '../../src/runtime';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { startStandIn } from '../support/standIn';
import { PRO } from '../support/testContext';

let standIn;
let ctx;

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

beforeAll(async () => {
  standIn = await startStandIn();
  ctx = await getRuntime();
  await ctx.billing.setEntitlement(PRO);
  await ctx.engine.pull(await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey }));
});

afterAll(async () => {
  ctx.engine.stop();
  await standIn.close();
});

test("an offer's form outlasts a wrong amount and airplane mode, and makes one offer", async () => {
  await render(<App />);
  await press('Manage', 'tab');
  await press(/Offers/);
  await press('New offer');
  await screen.findByRole('radio', { name: standIn.site.state.tiers[1].name, checked: true });
  await type('Name', 'Spring');
  await type('Code', 'spring');
  await type('Percentage', '120');
  await press('Save');
  await screen.findByText('Type a whole number from 1 to 100.');

  await press('Amount off', 'radio');
  await type('Discount', '1,50');
  await act(() => phone.setOnline(false));
  await press('Save');
  await screen.findByText(/This needs a connection/);
  await press('Back');
  await press('Keep editing');

  await act(() => phone.setOnline(true));
  await press('Save');
  await screen.findByText('Offer created');
  expect(standIn.site.state.offers).toMatchObject([{ name: 'Spring', type: 'fixed', amount: 150, currency: 'USD' }]);
});

test("a member's form does not undo an unsubscribe or a label that came while it was being filled in", async () => {
  const { site } = standIn;
  const weekly = site.call('POST', 'newsletters/', { newsletters: [{ name: 'Weekly' }] }).body.newsletters[0];
  const member = { email: 'ada@example.com', labels: ['old'], newsletters: [{ id: site.state.newsletters[0].id }] };
  const { id } = site.call('POST', 'members/', { members: [member] }).body.members[0];
  await render(<App />);
  await press('Manage', 'tab');
  await press(/Members/);
  await press(/ada@example.com/);
  await press('Weekly', 'checkbox');
  await type('Labels', 'old, mine');

  site.call('PUT', `members/${id}/`, { members: [{ labels: ['old', 'vip'], newsletters: [] }] });
  const [account] = await accounts.list(ctx.db);
  await act(() => refreshForm(ctx, { accountId: account.id, kind: 'members', id }));
  await press('Save');
  await screen.findByText('Member saved');
  const [{ labels, newsletters }] = site.call('GET', `members/${id}/`).body.members;
  expect(labels.map(({ name }) => name).sort()).toEqual(['mine', 'old', 'vip']);
  expect(newsletters).toMatchObject([{ id: weekly.id }]);
});
