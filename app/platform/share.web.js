const KEPT_MS = 60_000;

/** A browser has no share sheet for files, so this is a download. */
export async function shareFile({ name, mimeType, text, bytes, uri }) {
  const href = uri ?? URL.createObjectURL(new Blob([bytes ?? text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  if (!uri) setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}

export const shareText = ({ name, text }) => shareFile({ name, mimeType: 'text/plain', text });

export async function clearSharedFiles() {}
