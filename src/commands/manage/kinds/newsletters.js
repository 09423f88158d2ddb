import { countOf, oneLine } from '../../../utils/text';
import { choicesOf, emailOf, textOrNull } from '../fields';
import { mailWarning } from '../siteSetup';
import { archiveAction, ARCHIVED, archivedLast, BY_STATUS } from './archiving';

// Ghost keeps these two words in the column that otherwise holds a reply address.
const REPLY_CHOICES = ['newsletter', 'support'];

const SWITCHES = {
  subscribe_on_signup: 'Subscribe new members',
  show_feature_image: "Show the post's cover",
  show_header_title: "Show the site's title",
};

const isArchived = (newsletter) => newsletter.status === 'archived';
const switchesOf = (values) => Object.fromEntries(Object.keys(SWITCHES).map((name) => [name, values?.[name] ?? true]));
const replyAddressOf = (item) => (REPLY_CHOICES.includes(item?.sender_reply_to) ? null : item?.sender_reply_to);

export const activeNewsletters = (newsletters) => newsletters.filter((newsletter) => !isArchived(newsletter));

export default {
  kind: 'newsletters',
  title: 'Newsletters',
  noun: 'newsletter',
  icon: 'mail-outline',
  about: 'What members get by e-mail',
  pro: 'Managing newsletters',
  whoMay: "Changing newsletters takes the Admin API key, or an Administrator's staff token.",
  warningFor: mailWarning,
  params: { include: 'count.active_members,count.posts' },
  sortKeyOf: (item) => archivedLast(isArchived(item), String(item.sort_order).padStart(6, '0')),
  rowOf: (item) => ({
    title: item.name,
    subtitle: countOf(item.count?.active_members ?? 0, 'subscriber'),
    chip: isArchived(item) && ARCHIVED,
  }),

  fieldsOf: ({ item }) => [
    { name: 'name', label: 'Name', required: true, max: 191 },
    { name: 'description', label: 'Description', type: 'lines', max: 2000 },
    { name: 'sender_name', label: 'Sender name', max: 191, hint: "Left empty, it is the site's title." },
    { name: 'sender_email', label: 'Sender address', type: 'email', max: 191, blamedBy: /sender email/i },
    { name: 'sender_reply_to', label: 'Reply-to address', type: 'email', max: 191, blamedBy: /reply-to/i },
    {
      name: 'visibility',
      label: 'Open to',
      type: 'choice',
      options: choicesOf({ members: 'All members', paid: 'Paying members' }),
    },
    ...Object.entries(SWITCHES).map(([name, label]) => ({ name, label, type: 'switch' })),
    !item && {
      name: 'optIn',
      label: 'Subscribe current subscribers',
      type: 'switch',
      hint: 'Otherwise it starts with none.',
    },
    { name: 'footer_content', label: 'Footer', type: 'lines', hint: 'Text or HTML for the end of every e-mail.' },
  ],
  valuesOf: ({ item }) => ({
    name: item?.name ?? '',
    description: item?.description ?? '',
    sender_name: item?.sender_name ?? '',
    sender_email: item?.sender_email ?? '',
    sender_reply_to: replyAddressOf(item) ?? '',
    visibility: item?.visibility ?? 'members',
    footer_content: item?.footer_content ?? '',
    optIn: false,
    ...switchesOf(item),
  }),
  toSite: (values) => ({
    name: oneLine(values.name),
    description: textOrNull(values.description),
    sender_name: textOrNull(values.sender_name),
    sender_email: emailOf(values.sender_email) || null,
    sender_reply_to: emailOf(values.sender_reply_to) || 'newsletter',
    visibility: values.visibility,
    footer_content: textOrNull(values.footer_content),
    ...switchesOf(values),
  }),
  createParams: ({ optIn }) => (optIn ? { opt_in_existing: true } : {}),
  remarkOn(saved, sent) {
    const held = ['sender_email', 'sender_reply_to'].find((name) => sent[name] && sent[name] !== saved[name]);
    return held && `Saved, but the site will use ${sent[held]} only once it is confirmed by e-mail.`;
  },

  identity: 'name',
  actionsOf: ({ item }) => [archiveAction(isArchived(item), 'Posts can no longer be sent to it.', BY_STATUS)],
};
