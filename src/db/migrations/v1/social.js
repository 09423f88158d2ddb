export default `
CREATE TABLE social_items (
  id TEXT NOT NULL,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  list TEXT NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  inReplyTo TEXT,
  createdAt INTEGER,
  details TEXT NOT NULL,
  PRIMARY KEY (accountId, list, id)
);

CREATE TABLE social_drafts (
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  inReplyTo TEXT NOT NULL,
  text TEXT NOT NULL,
  unconfirmed TEXT,
  PRIMARY KEY (accountId, inReplyTo)
);
`;
