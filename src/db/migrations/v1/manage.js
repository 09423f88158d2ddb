export default `
CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name TEXT NOT NULL,
  title TEXT,
  lexical TEXT NOT NULL,
  tags TEXT NOT NULL
);

CREATE TABLE resources (
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind TEXT NOT NULL,
  remoteId TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  json TEXT NOT NULL,
  fetchedAt INTEGER NOT NULL,
  PRIMARY KEY (accountId, kind, remoteId)
);
CREATE INDEX resources_in_order ON resources (accountId, kind, sortKey);
`;
