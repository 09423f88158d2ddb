import { listAll } from '../../../api/services/collectionService';
import { countOf, oneLine } from '../../../utils/text';
import { emailOf, optionsOf, textOrNull } from '../fields';

// Weakest first. Ghost also lists the roles of integrations, and Ghost 5 may have no Super Editor.
const STAFF_ROLES = ['Contributor', 'Author', 'Editor', 'Super Editor', 'Administrator', 'Owner'];

const params = { include: 'roles,count.posts' };

const isAtLeast = (account, role) => STAFF_ROLES.indexOf(account.staffUser?.role) >= STAFF_ROLES.indexOf(role);
const roleOf = (user) => user?.roles?.[0];
const isSuspended = (user) => user.status === 'inactive';

export const isInvite = (item) => 'role_id' in item;

// The Owner's role, and one's own, are not changed from here.
const isManageable = ({ item, account }) => roleOf(item)?.name !== 'Owner' && item.id !== account.staffUser?.id;

async function listInvites({ client, account }) {
  if (!isAtLeast(account, 'Editor')) return [];
  return listAll(client, 'invites', {}, { asStaff: true }).catch((error) => {
    if (error.kind === 'forbidden') return [];
    throw error;
  });
}

function roleField({ account, lists }) {
  const highest = isAtLeast(account, 'Administrator') ? 'Administrator' : 'Super Editor';
  const givable = STAFF_ROLES.slice(0, STAFF_ROLES.indexOf(highest) + 1);
  const roles = lists.roles.filter((role) => givable.includes(role.name));
  return { name: 'role', label: 'Role', type: 'choice', options: optionsOf(roles) };
}

function actionsOf(form) {
  const { item } = form;
  if (isInvite(item)) {
    return [{ label: 'Revoke', done: 'invitation revoked', confirm: 'The link that they were sent stops working.' }];
  }
  if (!isManageable(form)) return [];
  const confirm = 'They cannot sign in until you reactivate them. Their posts stay.';
  return [
    isSuspended(item)
      ? { label: 'Reactivate', done: 'reactivated', changes: { status: 'active' } }
      : { label: 'Suspend', done: 'suspended', confirm, changes: { status: 'inactive' } },
    { label: 'Delete', done: 'deleted', confirm: "Their posts pass to the site's Owner. This cannot be undone." },
  ];
}

export const roles = { kind: 'roles', sortKeyOf: (role) => String(STAFF_ROLES.indexOf(role.name)) };

export default {
  kind: 'authors',
  title: 'Authors',
  noun: 'author',
  icon: 'create-outline',
  about: 'Staff and invitations',
  createLabel: 'Invite author',
  submitNew: { label: 'Send invitation', done: 'invited' },
  pro: 'Managing authors',
  whoMay: 'Staff can invite and change only people whose role is below their own.',
  isSearchable: true,
  sortKeyOf: (item) => (isInvite(item) ? `1${item.email}` : `0${item.name}`),
  textOf: (item) => [item.name, item.email],
  fetchAll: async (site) => (await Promise.all([listAll(site.client, 'users', params), listInvites(site)])).flat(),
  rowOf: (item) =>
    isInvite(item)
      ? { title: item.email, chip: { label: 'Invited', tone: 'info' } }
      : {
          title: item.name,
          subtitle: `${roleOf(item)?.name ?? 'Staff'}, ${countOf(item.count?.posts ?? 0, 'post')}`,
          chip: isSuspended(item) && { label: 'Suspended', tone: 'warning' },
        },

  related: ['roles'],
  // The key may invite, and a token may belong to a weaker role; everything else takes a token.
  routeOf({ item, account }) {
    if (!item) return { collection: 'invites', asStaff: isAtLeast(account, 'Administrator') };
    return isInvite(item) ? { collection: 'invites', asStaff: true } : { collection: 'users', asStaff: true, params };
  },
  readOnlyReason: ({ item, account }) =>
    item && !account.staffUser && 'Ghost lets only staff change an author. Add a staff token in Settings.',
  noteOf({ item }) {
    if (!item) return 'They get an e-mail from the site, and become an author by accepting it within 7 days.';
    return isInvite(item) ? `${item.email} has not accepted the invitation yet.` : undefined;
  },
  fieldsOf(form) {
    if (!form.item) {
      const email = { name: 'email', label: 'E-mail address', type: 'email', required: true, max: 191 };
      return [{ ...email, blamedBy: /USER_ALREADY_REGISTERED|isEmail/ }, roleField(form)];
    }
    if (isInvite(form.item)) return [];
    return [
      { name: 'name', label: 'Name', required: true, max: 191 },
      { name: 'bio', label: 'Bio', type: 'lines', max: 250 },
      isManageable(form) && roleField(form),
    ];
  },
  valuesOf: ({ item, lists }) => ({
    email: item?.email ?? '',
    name: item?.name ?? '',
    bio: item?.bio ?? '',
    role: (roleOf(item) ?? lists.roles.find((role) => role.name === 'Author'))?.id ?? '',
  }),
  toSite(values, { item }) {
    if (!item || isInvite(item)) return { email: emailOf(values.email), role_id: values.role };
    return { name: oneLine(values.name), bio: textOrNull(values.bio), roles: [{ id: values.role }] };
  },

  identity: 'email',
  // Inviting an address again replaces its invitation, so one that cannot be looked for is safe to repeat.
  isReplacedByRepeat: true,
  candidatesFor: listInvites,
  actionsOf,
};
