import type { ShareFile } from '@/services/sharing';

/** A browser has no share sheet for files, so an export arrives as a download. */
export const download: ShareFile = async ({ name, content, mimeType }) => {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
