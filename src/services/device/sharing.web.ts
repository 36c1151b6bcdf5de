import type { SharingService } from '../services';

/** Long enough for the browser to start reading the file. */
const DOWNLOAD_LINK_LIFE_MS = 60_000;

/** Null when this browser has no share sheet for the data. */
async function openShareSheet(data: ShareData): Promise<'shared' | 'cancelled' | null> {
  if (!navigator.canShare?.(data)) return null;
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    const name = error instanceof DOMException ? error.name : null;
    if (name === 'AbortError') return 'cancelled';
    // Chrome says that it can share any file, then refuses types off its list, such as GeoJSON.
    if (name === 'NotAllowedError') return null;
    throw error;
  }
}

export const sharing: SharingService = {
  async shareText(text) {
    const outcome = await openShareSheet({ text });
    if (outcome) return outcome;
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async shareFile({ name, mimeType, text }) {
    const file = new File([text], name, { type: mimeType });
    const outcome = await openShareSheet({ files: [file] });
    if (outcome) return outcome;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LINK_LIFE_MS);
    return 'downloaded';
  },
};
