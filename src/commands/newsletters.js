import { countAudience } from '../api/services/audienceService';
import { SiteError } from '../api/siteError';
import { requireSite } from './gates';

/** Null when the site cannot say: it is out of reach, or this staff role may not see members. */
export async function countRecipients(ctx, { accountId, newsletter }) {
  try {
    const { client } = await requireSite(ctx, accountId, { pro: 'Sending a newsletter' });
    return await countAudience(client, newsletter);
  } catch (error) {
    if (error instanceof SiteError) return null;
    throw error;
  }
}
