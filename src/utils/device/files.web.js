import { JournalError } from '../journal/failure.js';

const DOWNLOAD_START_MS = 60000;

/** @param {{name: string, type: string, parts: BlobPart[]}} file */
export async function saveFile({ name, type, parts }) {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return true;
}

export const shareFile = saveFile;

/** @type {typeof import('./files.js').shareText} */
export const shareText = async ({ name, text }) => {
  if (!navigator.share) {
    await saveFile({ name, type: 'text/plain', parts: [text] });
    return;
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
};

/** @param {File} file */
async function readText(file) {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new JournalError(
      'This file is not a backup, or was saved as something other than UTF-8 text. Nothing was changed.',
    );
  }
}

/** @type {typeof import('./files.js').pickFile} */
export const pickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && { size: file.size, readText: () => readText(file) });
    };
    document.body.append(input);
    input.click();
  });
