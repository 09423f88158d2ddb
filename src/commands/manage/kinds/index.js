import authors, { roles } from './authors';
import members from './members';
import newsletters from './newsletters';
import offers from './offers';
import tags from './tags';
import templates from './templates';
import tiers from './tiers';

// Pages are written in the editor and sent through the outbox, so they need no form.
const pages = {
  kind: 'pages',
  title: 'Pages',
  noun: 'page',
  icon: 'document-text-outline',
  about: 'About, contact and the like',
  pro: 'Editing pages',
};

/** What Manage offers, in its order. docs/manage.md explains the parts of a description. */
export const KINDS = [pages, tags, members, tiers, offers, authors, templates, newsletters];

export const kindNamed = (name) => KINDS.find((each) => each.kind === name);

export const relatedTo = ({ related = [] }) => [...KINDS, roles].filter((each) => related.includes(each.kind));
