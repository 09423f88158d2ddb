export default `
CREATE TABLE social_items (
  id TEXT NOT NULL,
  accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  inReplyTo TEXT,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (accountId, id)
);
`;
