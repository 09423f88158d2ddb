export { credentialRefs, removeCredentials, storeCredentials } from './keychain';
export { parseCredential, parseCredentials } from './parse';
export { NOT_A_STAFF_TOKEN, proveCredential, proveCredentials } from './prove';
