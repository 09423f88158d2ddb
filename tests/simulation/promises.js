import assert from 'node:assert/strict';

import { versionFromSite } from '../../src/api/postMapping';
import { blocksOf, summarize } from '../../src/content';
import { currentVersion } from '../../src/content/postRecord';
import { loadRecord } from '../../src/db/records';
import { versions } from '../../src/db/versions';

// What docs/sync.md promises, as checks on one story: a post, and all that was asked of it.

const imagesOf = (lexical) => blocksOf(lexical).filter((node) => node.type === 'image');

const gistOf = ({ title, lexical, customExcerpt, featureImageAlt }) => ({
  title,
  text: summarize(lexical).plaintext,
  images: imagesOf(lexical).map((node) => node.alt),
  customExcerpt,
  featureImageAlt,
});

const tagsOf = ({ tags }) => tags.map(({ name }) => name).sort();
const has = (version, word) => summarize(version.lexical).plaintext.split('\n').includes(word);

/** Called for every write of the phone's that the site accepts, at the moment it does. */
export function checkAcceptedWrite(story, asked, post, { isPrompt, landedBeforeFailing }) {
  const text = JSON.stringify(asked);
  assert.ok(!text.includes('asset:'), 'a local image path reached the site');
  for (const word of story.untappedWords) assert.ok(!text.includes(word), `${word} was sent, though only autosaved`);
  if (asked.status && asked.status !== 'draft') assert.ok(story.mayGoPublic, 'a post went public with nobody asking');
  const marker = !asked.updated_at && asked.codeinjection_foot;
  if (marker && !story.otherChanges.has('delete')) {
    assert.ok(!isPrompt || !story.findableMarkers.has(marker), 'a post was created again though the site had it');
  }
  if (marker && landedBeforeFailing) story.findableMarkers.add(marker);
  if (post.email) story.emailIds.add(post.email.id);
}

function checkExactlyOnce(story, record, onSite) {
  const stoppedId = record?.write && record.base?.id;
  const marked = onSite.filter(({ id, footer }) => footer && id !== stoppedId);
  assert.equal(marked.length, 0, 'a marker was left behind');
  const ours = onSite.filter(({ id }) => id === record?.base?.id || !story.touchedMarkedDrafts.has(id));
  assert.ok(ours.length <= 1, `the site has ${ours.length} copies`);
  if (!story.mayBeMailed) assert.equal(story.emailIds.size, 0, 'an e-mail went out with nobody asking');
  if (!story.otherChanges.has('delete')) assert.ok(story.emailIds.size <= 1, 'a post was e-mailed twice');
  if (story.isDeleted && !story.isUncertain)
    assert.deepEqual([record, ours], [null, []], 'a deleted post is still there');
}

function checkNoWordLost(story, kept) {
  for (const saved of story.savedVersions) {
    const isKept = kept.some((version) => version.title === saved.title && gistOf(version).text === gistOf(saved).text);
    assert.ok(isKept, `the saved version "${gistOf(saved).text}" is nowhere`);
  }
  for (const word of story.typedWords)
    assert.ok(
      kept.some((version) => has(version, word)),
      `${word} was lost`,
    );
  if (story.otherChanges.has('delete')) return;
  for (const word of story.otherWords)
    assert.ok(
      kept.some((version) => has(version, word)),
      `their ${word} was overwritten`,
    );
}

function checkDelivered(story, record, post) {
  if (story.otherChanges.size || story.isUncertain || record.write) return;
  if (story.expectedFields) {
    assert.ok(post, 'a saved post is not on the site');
    assert.deepEqual(gistOf(post), gistOf(story.expectedFields), 'the site does not have the last version sent');
    assert.deepEqual(tagsOf(post), tagsOf(story.expectedFields), 'the site does not have the last tags sent');
  }
  const allowed = { scheduled: ['scheduled', 'published'] }[story.expectedStatus] ?? [story.expectedStatus];
  if (story.expectedStatus && post)
    assert.ok(allowed.includes(post.status), `it is ${post.status}, not ${story.expectedStatus}`);
}

/** Called once the network has healed and everything has been tried. */
export async function checkOutcome(story, sql, sitePosts) {
  const onSite = sitePosts.map(versionFromSite);
  const record = await loadRecord(sql, story.localId);
  checkExactlyOnce(story, record, onSite);
  if (!record) {
    assert.ok(
      story.isDeleted || story.isUncertain || story.otherChanges.has('delete'),
      'a post vanished from the phone',
    );
    return;
  }
  const history = (await versions.list(sql, { postLocalId: story.localId })).map(({ fields }) => fields);
  checkNoWordLost(story, [...onSite, currentVersion(record), ...history]);

  const post = onSite.find(({ id }) => id === record.base?.id);
  checkDelivered(story, record, post);
  if (record.base && !record.edits && !record.write) {
    assert.ok(post, 'the phone shows a post that the site has deleted');
    assert.deepEqual(
      [gistOf(record.base), record.base.status],
      [gistOf(post), post.status],
      'the phone and the site disagree',
    );
  }
}
