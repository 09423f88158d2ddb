import { describeOnSites } from './harness';

const HOUR_S = 3600;

describeOnSites('Signing in', (getSite) => {
  const listWith = (key, claims) => getSite().as(key, claims).get('posts');
  const wrongSecret = () => `${getSite().adminKey.split(':')[0]}:${'0'.repeat(64)}`;
  const signedAt = (offset) => {
    const iat = Math.floor(getSite().now() / 1000) + offset;
    return { iat, exp: iat + 300 };
  };

  test('site/ is public, so it proves nothing about a key', async () => {
    const { as, url, version } = getSite();
    const { status, body } = await as(wrongSecret()).get('site');
    expect(status).toBe(200);
    expect(body.site).toMatchObject({
      title: 'Lab Blog',
      url: `${url}/`,
      version: expect.stringMatching(`^${version}\\.\\d+$`),
    });
  });

  test('a wrong key is 401, and no key is 403', async () => {
    expect(await listWith(wrongSecret())).toMatchObject({
      status: 401,
      error: { code: 'INVALID_JWT', message: 'Invalid token: invalid signature' },
    });
    expect(await listWith(`${'a'.repeat(24)}:00`)).toMatchObject({
      status: 401,
      error: { code: 'UNKNOWN_ADMIN_API_KEY' },
    });
    expect(await listWith(null)).toMatchObject({
      status: 403,
      error: { type: 'NoPermissionError', message: 'Authorization failed' },
    });
  });

  test('a slow clock gets "jwt expired", and a fast one is accepted', async () => {
    const { adminKey } = getSite();
    expect(await listWith(adminKey, signedAt(-HOUR_S))).toMatchObject({
      status: 401,
      error: { code: 'INVALID_JWT', message: 'Invalid token: jwt expired' },
    });
    expect((await listWith(adminKey, signedAt(HOUR_S))).status).toBe(200);
  });

  test('users/me/ tells a staff token from an integration key', async () => {
    const { api, staff } = getSite();
    expect((await api.get('users/me')).status).toBe(404);
    expect((await staff.get('users/me', { include: 'roles' })).item).toMatchObject({
      name: 'Lab Owner',
      roles: [{ name: 'Owner' }],
    });
  });

  test('settings and config are open to a key', async () => {
    const { api } = getSite();
    expect((await api.get('settings')).items).toEqual(
      expect.arrayContaining([
        { key: 'timezone', value: 'Etc/UTC' },
        { key: 'paid_members_enabled', value: false },
      ]),
    );
    expect((await api.get('config')).body.config.mailgunIsConfigured).toBe(false);
  });

  test('a route needs its trailing slash, and an unknown one is a JSON 404', async () => {
    const { api } = getSite();
    expect((await api.request('GET', 'posts')).status).toBe(301);
    expect(await api.get('nothing')).toMatchObject({ status: 404, error: { type: 'NotFoundError' } });
  });

  test('browsers may call from loopback origins only', async () => {
    const allowed = async (origin) => {
      const asks = {
        origin,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      };
      const { headers } = await getSite().as(null).request('OPTIONS', 'posts/', undefined, asks);
      return headers.get('access-control-allow-origin');
    };
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('https://elsewhere.example')).toBeNull();
  });
});
