import { foldText, readingMinutes, summarize } from '../content';
import { excerptOf } from '../content/postFields';
import { latestSiteVersion, publishTimeOf, statusOf, syncStateOf } from '../content/postRecord';

/** The columns that follow from a post's place in the sync. Cheap. */
export function stateColumns(record) {
  const site = latestSiteVersion(record);
  return {
    localId: record.localId,
    accountId: record.accountId,
    type: record.type,
    uuid: record.uuid,
    remoteId: site?.id ?? null,
    status: statusOf(record),
    siteStatus: site?.status ?? null,
    publishAt: publishTimeOf(record),
    newsletterId: (record.write?.intent ?? site)?.newsletter?.id ?? null,
    url: site?.url ?? null,
    remoteUpdatedAt: site?.updatedAt ?? null,
    localUpdatedAt: record.localUpdatedAt,
    createdAt: record.createdAt,
    syncState: syncStateOf(record),
    queued: Boolean(record.write),
    deletedPending: Boolean(record.removal),
    notice: record.notice,
  };
}

// A search looks for each of its words by itself, so a word need be stored only once. That leaves a third less to scan.
const distinctWords = (text) => [...new Set(text.match(/\S+/g))].join(' ');

/** The columns, and the search text, that follow from what a post says. These read the whole body. */
export function contentColumns({ title, lexical, tags, featureImage }) {
  const summary = summarize(lexical);
  const hasImage = summary.hasImage || Boolean(featureImage);
  const tagNames = tags.map((tag) => tag.name);
  return {
    columns: {
      title: title || null,
      excerpt: excerptOf({ ...summary, hasImage }),
      featureImage,
      thumbnail: featureImage ?? summary.firstImage ?? null,
      hasImage,
      tags: tagNames,
      wordCount: summary.wordCount,
      readingMinutes: readingMinutes(summary.wordCount),
    },
    searchText: distinctWords(foldText([title, ...tagNames, summary.plaintext].join('\n'))),
  };
}
