import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import { databaseFile, signIn } from '../../scripts/ghost-lab/lab.cjs';

/**
 * Invites someone to a lab site, accepts as them and returns their staff token. The lab sends no mail, so the
 * invitation's token is read from its database.
 */
export async function addRealStaff({ url, staff }, role) {
  const person = { name: `Sample ${role}`, email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { id } = (await staff.get('roles')).items.find(({ name }) => name === role);
  await staff.make('invites', { email: person.email, role_id: id });
  const database = new Database(databaseFile(new URL(url).port), { readonly: true });
  const token = database.prepare('SELECT token FROM invites WHERE email = ?').pluck().get(person.email);
  database.close();
  await staff.request('POST', 'authentication/invitation/', { invitation: [{ ...person, token }] });
  return (await signIn(url, person)).staffToken;
}
