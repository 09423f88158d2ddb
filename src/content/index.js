export { assetIdOf, assetIdsIn, assetSrc } from './assets';
export { EMPTY_BODY, appendBlocks, blocksOf, bodyFrom, bodyOf, mapBlocks, sameBody } from './body';
export { addedHashtags, takeHashtags } from './hashtags';
export { escapeHtml, htmlToText } from './html';
export { bookmarkNode, fillBookmark, imageNode, isBareBookmark } from './nodes';
export { paragraphsFrom, quoteFrom } from './plainText';
export { findMatch, foldText } from './search';
export { countWords, readingMinutes, summarize } from './summary';
export { safeUrl } from './urls';
