import { oneOf } from '../../../api/filter';
import { listPage } from '../../../api/services/collectionService';
import { emailOf, namesFrom, namesText, optionsOf } from '../fields';
import { activeNewsletters } from './newsletters';

const STATUS_CHIPS = {
  paid: { label: 'Paid', tone: 'success' },
  comped: { label: 'Complimentary', tone: 'info' },
  gift: { label: 'Gift', tone: 'info' },
};

const onSignup = (list) => activeNewsletters(list).filter((newsletter) => newsletter.subscribe_on_signup);

function deletions(member) {
  const confirm = 'They lose their account and get no more e-mail. This cannot be undone.';
  if (member.status !== 'paid') return [{ label: 'Delete', done: 'deleted', confirm }];
  return [
    {
      label: 'Delete and stop billing',
      done: 'deleted',
      confirm: `${confirm} Their subscription is cancelled.`,
      params: { cancel: true },
    },
    { label: 'Delete and keep billing', done: 'deleted', confirm: `${confirm} Stripe goes on charging them.` },
  ];
}

export default {
  kind: 'members',
  title: 'Members',
  noun: 'member',
  icon: 'people-outline',
  about: 'Readers who signed up',
  pro: 'Managing members',
  whoMay: 'Members take the Admin API key, or the staff token of a Super Editor or above.',
  isSearchable: true,
  textOf: (member) => [member.name, member.email],
  rowOf: (member) => ({
    title: member.name || member.email,
    subtitle: member.name ? member.email : undefined,
    chip: STATUS_CHIPS[member.status],
  }),

  related: ['newsletters'],
  fieldsOf: ({ lists }) => [
    { name: 'email', label: 'E-mail address', type: 'email', required: true, max: 191 },
    { name: 'name', label: 'Name', max: 191 },
    { name: 'labels', label: 'Labels', hint: 'Separate them with commas.' },
    { name: 'note', label: 'Note', type: 'lines', max: 2000, hint: 'Only staff see it.' },
    lists.newsletters.length > 0 && {
      name: 'newsletters',
      label: 'Newsletters',
      type: 'choices',
      options: optionsOf(activeNewsletters(lists.newsletters)),
    },
  ],
  valuesOf: ({ item, lists }) => ({
    email: item?.email ?? '',
    name: item?.name ?? '',
    labels: namesText(item?.labels),
    note: item?.note ?? '',
    newsletters: (item?.newsletters ?? onSignup(lists.newsletters)).map(({ id }) => id),
  }),
  // Ghost refuses null for a member's name or note.
  toSite: (values, { item, lists }) => ({
    email: emailOf(values.email),
    name: values.name.trim(),
    labels: namesFrom(values.labels, item?.labels),
    note: values.note.trim(),
    ...(lists.newsletters.length > 0 && { newsletters: [...values.newsletters].sort().map((id) => ({ id })) }),
  }),
  mergedLists: ['labels', 'newsletters'],

  identity: 'email',
  candidatesFor: async ({ client }, { email }) =>
    (await listPage(client, 'members', { filter: `email:${oneOf([email, email.toLowerCase()])}` })).items,
  actionsOf: ({ item }) => deletions(item),
};
