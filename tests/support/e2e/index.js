export { appUrl, blockSite, button, connect, exploreDemo, field, openApp, openTab, postRow, see, tap } from './browser';
export { eventually, expectAccessible, expectUsableControls } from './checks';
export { admin, postsWith, site, unique } from './site';
