export default `
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  siteUrl TEXT NOT NULL,
  adminUrl TEXT NOT NULL,
  siteUuid TEXT,
  siteVersion TEXT,
  timezone TEXT,
  keyRef TEXT,
  staffTokenRef TEXT,
  staffUser TEXT,
  name TEXT NOT NULL,
  emoji TEXT,
  accent TEXT,
  isDemo INTEGER NOT NULL DEFAULT 0,
  needsReconnect INTEGER NOT NULL DEFAULT 0,
  socialConfirmed INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL
);

CREATE TABLE pulls (
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  type TEXT NOT NULL,
  changedSince TEXT,
  archiveBefore TEXT,
  archiveDone INTEGER NOT NULL DEFAULT 0,
  sweptAt INTEGER,
  PRIMARY KEY (accountId, type)
);
`;
