import { quoted } from '../../../api/filter';
import { listAll } from '../../../api/services/collectionService';
import { MAX_SLUG, MAX_TAG_NAME } from '../../../constants/limits';
import { countOf, oneLine } from '../../../utils/text';
import { textOrNull } from '../fields';

const COLOUR = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

const postCount = (tag) => countOf(tag.count?.posts ?? 0, 'post');

export default {
  kind: 'tags',
  title: 'Tags',
  noun: 'tag',
  icon: 'pricetags-outline',
  about: 'Group posts by topic',
  pro: 'Managing tags',
  whoMay: 'Changing tags takes the Admin API key, or the staff token of an Editor or above.',
  isSearchable: true,
  params: { include: 'count.posts' },
  sortKeyOf: (tag) => tag.name,
  textOf: (tag) => [tag.name, tag.slug],
  rowOf: (tag) => ({
    title: tag.name,
    subtitle: postCount(tag),
    chip: tag.visibility === 'internal' && { label: 'Internal' },
  }),

  fieldsOf: ({ item }) => [
    {
      name: 'name',
      label: 'Name',
      required: true,
      max: MAX_TAG_NAME,
      hint: 'A name that starts with # is hidden from readers.',
      check: (name) => (name.trim().startsWith(',') ? 'A name cannot start with a comma.' : undefined),
    },
    item && {
      name: 'slug',
      label: 'Address',
      type: 'verbatim',
      required: true,
      max: MAX_SLUG,
      hint: "Changing it breaks links to the tag's page.",
    },
    { name: 'description', label: 'Description', type: 'lines', max: 500 },
    {
      name: 'accent_color',
      label: 'Colour',
      type: 'verbatim',
      hint: 'Optional, such as #215878.',
      check: (colour) => (COLOUR.test(colour.trim()) ? undefined : 'Type a hex colour such as #215878.'),
    },
  ],
  valuesOf: ({ item }) => ({
    name: item?.name ?? '',
    slug: item?.slug ?? '',
    description: item?.description ?? '',
    accent_color: item?.accent_color ?? '',
  }),
  toSite: (values, { item }) => ({
    name: oneLine(values.name),
    ...(item && { slug: values.slug.trim() }),
    description: textOrNull(values.description),
    accent_color: textOrNull(values.accent_color)?.replace(COLOUR, '#$1') ?? null,
  }),
  isOnPosts: true,

  identity: 'name',
  candidatesFor({ client }, { name }) {
    // A filter cannot hold a backslash, so the search is for the longest part without one.
    const [part] = name.split('\\').sort((a, b) => b.length - a.length);
    return listAll(client, 'tags', { include: 'count.posts', filter: part ? `name:~${quoted(part)}` : undefined });
  },
  actionsOf: ({ item }) => [
    { label: 'Delete', done: 'deleted', confirm: `It is taken off ${postCount(item)}. This cannot be undone.` },
  ],
};
