// One index for each order in db/timeline.js (posts_by_updated is the first). `post_changes` counts the updates of a
// row, so that a list can tell which of its rows to read again.
export default `
CREATE INDEX posts_by_newest ON posts (accountId, type, coalesce(publishAt, -9e15));
CREATE INDEX posts_by_oldest ON posts (accountId, type, coalesce(publishAt, 9e15));
CREATE INDEX posts_by_length ON posts (accountId, type, wordCount);

CREATE TABLE post_changes (
  id INTEGER PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  revision INTEGER NOT NULL
);
CREATE TRIGGER count_post_changes AFTER UPDATE ON posts BEGIN
  INSERT INTO post_changes VALUES (new.id, 1) ON CONFLICT (id) DO UPDATE SET revision = revision + 1;
END;
`;
