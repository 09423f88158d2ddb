import { checkFileSize } from './limits';

const TIMEOUT_MS = 60_000;

export async function download(uri) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(uri, { credentials: 'omit', signal: controller.signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    checkFileSize(Number(response.headers.get('content-length')));
    const bytes = new Uint8Array(await response.arrayBuffer());
    checkFileSize(bytes.length);
    return bytes;
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
