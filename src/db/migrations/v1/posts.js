export default `
CREATE TABLE posts (
  id INTEGER PRIMARY KEY,
  localId TEXT NOT NULL UNIQUE,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  type TEXT NOT NULL,
  uuid TEXT NOT NULL,
  remoteId TEXT,
  title TEXT,
  excerpt TEXT NOT NULL,
  featureImage TEXT,
  thumbnail TEXT,
  hasImage INTEGER NOT NULL,
  tags TEXT NOT NULL,
  status TEXT NOT NULL,
  siteStatus TEXT,
  publishAt INTEGER,
  newsletterId TEXT,
  url TEXT,
  remoteUpdatedAt TEXT,
  localUpdatedAt INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  syncState TEXT NOT NULL,
  queued INTEGER NOT NULL,
  deletedPending INTEGER NOT NULL,
  notice TEXT,
  wordCount INTEGER NOT NULL,
  readingMinutes INTEGER NOT NULL
);
CREATE UNIQUE INDEX posts_by_remote ON posts (accountId, remoteId);
CREATE INDEX posts_by_updated ON posts (accountId, type, localUpdatedAt);
CREATE INDEX posts_unsynced ON posts (accountId) WHERE syncState != 'clean';
CREATE INDEX posts_with_notice ON posts (accountId) WHERE notice IS NOT NULL;

CREATE TABLE post_bodies (
  id INTEGER PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  incoming TEXT,
  edits TEXT,
  slugSource TEXT,
  journal TEXT,
  base TEXT
);
CREATE INDEX post_bodies_incoming ON post_bodies (id) WHERE incoming IS NOT NULL;

CREATE TABLE post_search (
  id INTEGER PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  text TEXT NOT NULL
);

CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  postLocalId TEXT REFERENCES posts (localId) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  subject TEXT,
  state TEXT NOT NULL,
  attempts INTEGER NOT NULL,
  nextAttemptAt INTEGER NOT NULL,
  waitMs INTEGER NOT NULL,
  errorKind TEXT,
  lastError TEXT,
  intent TEXT,
  patch TEXT
);
CREATE INDEX outbox_by_post ON outbox (postLocalId);

CREATE TABLE markers (
  uuid TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  postLocalId TEXT NOT NULL,
  type TEXT NOT NULL
);

CREATE TABLE tombstones (
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  remoteId TEXT NOT NULL,
  PRIMARY KEY (accountId, remoteId)
);

CREATE TABLE versions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  postLocalId TEXT NOT NULL REFERENCES posts (localId) ON DELETE CASCADE,
  reason TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  digest TEXT NOT NULL,
  title TEXT NOT NULL,
  wordCount INTEGER NOT NULL,
  fields TEXT NOT NULL
);
CREATE INDEX versions_by_post ON versions (postLocalId);

CREATE TABLE assets (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  postLocalId TEXT,
  name TEXT NOT NULL,
  localPath TEXT,
  mime TEXT,
  remoteUrl TEXT,
  width INTEGER,
  height INTEGER,
  createdAt INTEGER NOT NULL
);
CREATE INDEX assets_by_post ON assets (postLocalId);
`;
