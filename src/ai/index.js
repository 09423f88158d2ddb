export { createCloudModel } from './cloudModel';
export { parseKey, parseModelId } from './credentials';
export { aiError } from './errors';
export { passageToHtml, phrasesToKeep, readPassage, runsOf } from './passage';
export { CLOUD_PROVIDERS } from './providers';
export { reword } from './reword';
export { sampleModel } from './sampleModel';
export { suggest } from './suggest';
export { EDITS } from './tasks';
