import { readConfig, readSettings } from '../../api/services/siteService';

const MAIL_SETTINGS = ['mailgun_api_key', 'mailgun_domain', 'mailgun_base_url'];

/** Whether the site can send newsletters and take payments, cached as a list of one. */
export const SITE_SETUP = {
  kind: 'setup',
  sortKeyOf: () => '',
  async fetchAll({ client }) {
    const [settings, config] = await Promise.all([readSettings(client), readConfig(client)]);
    const canMail = Boolean(config.mailgunIsConfigured) || MAIL_SETTINGS.every((key) => settings[key]);
    return [{ id: 'site', canMail, canSell: Boolean(settings.paid_members_enabled) }];
  },
};

export const mailWarning = (setup) =>
  setup?.canMail === false
    ? 'This site has no mail service set up, so nobody would get a newsletter. Connect Mailgun in Ghost Admin first.'
    : undefined;

export const paymentWarning = (setup) =>
  setup?.canSell === false
    ? 'This site is not connected to Stripe, so nobody can pay yet. Connect it in Ghost Admin.'
    : undefined;
