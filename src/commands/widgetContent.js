import { LINKS } from '../constants/links';
import { labelOf } from '../content/postFields';
import { accounts, showingAccount } from '../db/accounts';
import { countPostsAndWaiting, recentDrafts } from '../db/posts';
import { countOf } from '../utils/text';

/** What the Home Screen widget says about the blog that is showing: plain texts, each with the link that it opens. */
export const readWidgetContent = ({ db, settings }) =>
  db.read(async (sql) => {
    const account = showingAccount(await accounts.list(sql), settings.get());
    const newPost = { text: 'New post', link: LINKS.newPost };
    const home = (text) => ({ text, link: LINKS.timeline });
    if (!account) return { heading: home('Blog Editor'), draft: home('Connect your blog'), counts: home(''), newPost };

    const [draft] = await recentDrafts(sql, account.id, 1);
    const { total, waiting } = await countPostsAndWaiting(sql, account.id);
    const posts = countOf(total, 'post');
    return {
      heading: home(account.name),
      draft: draft ? { text: labelOf(draft), link: LINKS.post(draft.localId) } : home('No drafts'),
      counts: waiting ? { text: `${posts} · ${waiting} waiting`, link: LINKS.outbox } : home(posts),
      newPost,
    };
  });
