const READ_WITHIN_MS = 60_000;

export function eraseSavedFiles() {}

/** @param {{name: string, mimeType: string, bytes: ArrayBuffer}} download */
export async function saveFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), READ_WITHIN_MS);
}
