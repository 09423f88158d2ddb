import { MAX_TITLE } from '../../../constants/limits';
import { bodyFrom, EMPTY_BODY, paragraphsFrom, sameBody, summarize } from '../../../content';
import { excerptOf } from '../../../content/postFields';
import { templates } from '../../../db/templates';
import { clip } from '../../../utils/text';
import { lengthProblem } from '../../postRules';
import { deleteTemplate, saveTemplate, TEMPLATES_NEED } from '../../templates';
import { namesFrom, namesText } from '../fields';

export const TEMPLATE_NAME = { name: 'name', label: 'Name', required: true, max: 100 };

const bodyText = (template) => (template ? summarize(template.lexical).plaintext : '');
const bodyOfText = (text) => (text.trim() ? bodyFrom(paragraphsFrom(text)) : EMPTY_BODY);

// Only a body that its text would build again may be edited as text.
const isPlain = (template) => !template || sameBody(template.lexical, bodyOfText(bodyText(template)));

const RICH_BODY = 'To change a formatted body, start a post from this template and save it as one under the same name.';

export default {
  kind: 'templates',
  title: 'Templates',
  noun: 'template',
  icon: 'copy-outline',
  about: 'Starting points for posts',
  pro: TEMPLATES_NEED,
  rowOf: (template) => ({
    title: template.name,
    subtitle: clip(template.title ?? excerptOf(summarize(template.lexical)), 80),
  }),

  noteOf: () => 'Templates are kept on this phone only.',
  fieldsOf: ({ item }) => [
    TEMPLATE_NAME,
    { name: 'title', label: 'Post title', max: MAX_TITLE },
    {
      name: 'tags',
      label: 'Tags',
      hint: 'Separate them with commas.',
      check: (typed) => namesFrom(typed).reduce((found, { name }) => found ?? lengthProblem('tag', name), undefined),
    },
    {
      name: 'body',
      label: 'Body',
      type: 'lines',
      max: 100000,
      ...(!isPlain(item) && { locked: true, hint: RICH_BODY }),
    },
  ],
  valuesOf: ({ item }) => ({
    name: item?.name ?? '',
    title: item?.title ?? '',
    tags: namesText(item?.tags),
    body: bodyText(item),
  }),
  actionsOf: () => [{ label: 'Delete', done: 'deleted', confirm: 'Posts made from it stay. This cannot be undone.' }],

  local: {
    table: 'templates',
    list: (sql, accountId) => templates.list(sql, { accountId }, 'name COLLATE NOCASE'),
    find: (sql, accountId, id) => templates.find(sql, { accountId, id }),
    save(ctx, { account, item }, { name, title, tags, body }) {
      const keepsBody = item && (!isPlain(item) || body === bodyText(item));
      const fields = { title, tags: namesFrom(tags, item?.tags), lexical: keepsBody ? item.lexical : bodyOfText(body) };
      return saveTemplate(ctx, { accountId: account.id, id: item?.id, name, fields });
    },
    remove: (ctx, { account, item }) => deleteTemplate(ctx, { accountId: account.id, id: item.id }),
  },
};
