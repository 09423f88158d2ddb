// A browser has no keychain, so credentials last only as long as the tab.
export default {
  get: async (ref) => sessionStorage.getItem(ref),
  set: async (ref, secret) => sessionStorage.setItem(ref, secret),
  remove: async (ref) => sessionStorage.removeItem(ref),
};
