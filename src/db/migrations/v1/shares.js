// The one table with no account: a share may arrive before setup.
export default `
CREATE TABLE shares (
  id TEXT PRIMARY KEY,
  payload TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
`;
