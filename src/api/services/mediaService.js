import { SECOND, UPLOAD_TIMEOUT } from '../../constants/timing';
import ENDPOINTS from '../endpoints';
import { firstItemOf } from './collectionService';

const LINK_PREVIEW_TIMEOUT = 8 * SECOND;

export async function uploadImage(client, form, onProgress) {
  const response = await client.post(ENDPOINTS.IMAGE_UPLOAD, form, {
    timeout: UPLOAD_TIMEOUT,
    // Without this, axios labels the body as a URL-encoded form on phones, which Android refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return firstItemOf(response, 'images').url;
}

/** The site fetches the link, so the phone never contacts a third party. Null when it cannot. */
export const readLinkPreview = (client, url) =>
  client
    .get(ENDPOINTS.LINK_PREVIEW, { params: { type: 'bookmark', url }, timeout: LINK_PREVIEW_TIMEOUT, isOptional: true })
    .then(
      ({ data }) => data.metadata ?? null,
      () => null,
    );
