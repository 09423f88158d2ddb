export { appUrl, blockSite, button, connect, field, openApp, postRow, tap } from './browser';
export { eventually, expectAccessible } from './checks';
export { admin, postsWith, site, unique } from './site';
