import { UserError } from '../../utils/errors';

export const credentialRefs = (accountId) => ({
  keyRef: `site.${accountId}.key`,
  staffTokenRef: `site.${accountId}.staff`,
});

/** Puts credentials in the keychain, and gives the account columns that refer to them. */
export async function storeCredentials({ keychain }, accountId, { adminKey, staffToken, staffUser }) {
  const { keyRef, staffTokenRef } = credentialRefs(accountId);
  try {
    if (adminKey) await keychain.set(keyRef, adminKey);
    if (staffToken) await keychain.set(staffTokenRef, staffToken);
  } catch {
    throw new UserError("The phone's keychain would not store the key. Unlock the phone and try again.");
  }
  return { ...(adminKey && { keyRef }), ...(staffToken && { staffTokenRef, staffUser }) };
}

export const removeCredentials = ({ keychain }, { keyRef, staffTokenRef }) =>
  Promise.all([keyRef, staffTokenRef].filter(Boolean).map((ref) => keychain.remove(ref)));
