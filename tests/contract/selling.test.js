import { describeOnSites, unique } from './harness';

describeOnSites('Tiers', (getSite) => {
  const add = (fields) => getSite().api.add('tiers', { name: unique(), currency: 'eur', ...fields });

  test('a new tier is paid, and a price left out or 0 becomes the default', async () => {
    expect(await add({ monthly_price: 0, benefits: ['More'] })).toMatchObject({
      status: 201,
      item: { type: 'paid', active: true, currency: 'EUR', monthly_price: 500, yearly_price: 5000, benefits: ['More'] },
    });
  });

  test.each([
    ['no name', { name: undefined }],
    ['no currency', { currency: undefined }],
    ['a four-letter currency', { currency: 'euro' }],
    ['a price with decimals', { monthly_price: 4.99 }],
    ['a negative price', { yearly_price: -1 }],
    ['a description over 191 characters', { description: 'x'.repeat(192) }],
  ])('%s is 422', async (name, fields) => {
    expect((await add(fields)).status).toBe(422);
  });

  test('the free tier has no prices and refuses one', async () => {
    const { api } = getSite();
    const { item: free } = await api.get('tiers', { filter: 'type:free' });
    expect(free).not.toHaveProperty('monthly_price');
    expect((await api.edit('tiers', free, { monthly_price: 100 })).status).toBe(422);
    expect((await api.edit('tiers', free, { description: 'Free' })).item.description).toBe('Free');
  });

  test('it is edited and archived, never deleted, and the list ignores limit', async () => {
    const { api } = getSite();
    const { item: tier } = await add();
    const changes = { monthly_price: 499, trial_days: 7, active: false };
    expect((await api.edit('tiers', tier, changes)).item).toMatchObject({ ...changes, name: tier.name });
    const ids = async (params) => (await api.get('tiers', params)).items.map(({ id }) => id);
    expect(await ids({ limit: 1 })).toContain(tier.id);
    expect(await ids({ filter: 'type:paid+active:true' })).not.toContain(tier.id);
    expect((await api.remove('tiers', tier)).status).toBe(404);
  });
});

describeOnSites('Offers', (getSite) => {
  let tier;
  const TERMS = { type: 'percent', cadence: 'month', amount: 10, duration: 'once' };
  const add = (fields) =>
    getSite().api.add('offers', { name: unique(), code: unique(), ...TERMS, tier: { id: tier.id }, ...fields });

  beforeAll(async () => {
    tier = await getSite().api.make('tiers', { name: unique(), currency: 'usd' });
  });

  test('create answers 200, and turns the code into a slug', async () => {
    const word = unique();
    expect(await add({ code: `Big ${word}` })).toMatchObject({
      status: 200,
      item: { ...TERMS, code: `big-${word}`, status: 'active', tier: { id: tier.id } },
    });
  });

  test.each([
    [{ type: 'fixed', amount: 150, currency: 'USD', duration: 'repeating', duration_in_months: 3 }],
    [{ type: 'trial', amount: 14, duration: 'trial' }],
  ])('%j is accepted', async (terms) => {
    expect((await add(terms)).item).toMatchObject(terms);
  });

  test.each([
    ['InvalidOfferName', { name: 'x'.repeat(41) }],
    ['InvalidOfferCode', { code: undefined }],
    ['InvalidOfferAmount', { amount: 101 }],
    ['InvalidOfferDuration', { duration: 'repeating' }],
    ['InvalidOfferDuration', { duration: 'repeating', duration_in_months: 2, cadence: 'year' }],
    ['InvalidOfferDuration', { type: 'trial' }],
    ['InvalidOfferCurrency', { type: 'fixed' }],
    ['InvalidOfferTier', { tier: undefined }],
  ])('400 %s for %j', async (type, fields) => {
    expect(await add(fields)).toMatchObject({ status: 400, error: { type, context: expect.any(String) } });
  });

  test('names and codes are unique', async () => {
    const { name, code } = (await add()).item;
    expect([(await add({ name })).error.type, (await add({ code })).error.type]).toEqual([
      'InvalidOfferName',
      'InvalidOfferCode',
    ]);
  });

  test('an edit changes the wording and status, and ignores the terms; the list has no paging', async () => {
    const { api } = getSite();
    const { item: offer } = await add();
    const changes = { name: unique(), display_title: 'Shown', status: 'archived' };
    expect((await api.edit('offers', offer, { ...changes, amount: 50, cadence: 'year' })).item).toMatchObject({
      ...changes,
      ...TERMS,
    });
    const { body, items } = await api.get('offers', { limit: 1 });
    expect(body.meta).toBeUndefined();
    expect(items.find(({ id }) => id === offer.id)).toMatchObject({
      ...changes,
      tier: { id: tier.id, name: tier.name },
    });
  });
});
