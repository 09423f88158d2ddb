/** The browser's share target is /share?url=…&text=…&title=…. The address is replaced, so a reload shares nothing. */
export function watchShares(store) {
  const { pathname, searchParams } = new URL(window.location.href);
  if (/^\/share\/?$/.test(pathname)) {
    window.history.replaceState(null, '', '/');
    store({ url: searchParams.get('url'), text: searchParams.get('text'), title: searchParams.get('title') });
  }
  return () => {};
}
