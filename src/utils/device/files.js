import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Share as TextShare } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';

/**
 * @typedef {{name: string, type: string, parts: string[]}} TextFile
 * @typedef {{size: number, readText: () => Promise<string>}} PickedFile
 */

const { fs } = BlobUtil;

/** @param {unknown} error */
function unlessCancelled(error) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
  throw error;
}

/** Another app may read a shared file late, so it is cleared away only by the next one. @param {TextFile} file */
async function writeOutgoing({ name, parts }) {
  const folder = `${fs.dirs.CacheDir}/outgoing`;
  if (await fs.exists(folder)) await fs.unlink(folder);
  await fs.mkdir(folder);
  const path = `${folder}/${name}`;
  await fs.writeFile(path, '', 'utf8');
  for (const part of parts) await fs.appendFile(path, part, 'utf8');
  return path;
}

/** Resolves to false if the user cancels. @type {(path: string, name: string, type: string) => Promise<boolean>} */
export const saveCopyOf = async (path, name, type) => {
  const options = {
    sourceUris: [`file://${encodeURI(path)}`],
    fileName: name,
    mimeType: type,
    copy: true,
  };
  const saved = await saveDocuments(options).catch(unlessCancelled);
  if (saved?.[0].error) throw new Error(saved[0].error);
  return saved !== undefined;
};

/** Asks where to keep a file. Resolves to false if the user cancels. @param {TextFile} file */
export const saveFile = async (file) => saveCopyOf(await writeOutgoing(file), file.name, file.type);

/** Resolves to false if the user cancels. @param {TextFile} file */
export async function shareFile(file) {
  const url = `file://${encodeURI(await writeOutgoing(file))}`;
  return (await FileShare.open({ url, type: file.type, failOnCancel: false })).success;
}

/** One entry is short enough for Android's sheet. @param {{name: string, text: string}} note */
export async function shareText({ text }) {
  await TextShare.share({ message: text });
}

/** @returns {Promise<PickedFile | undefined>} */
export async function pickFile() {
  // Any type: file providers do not agree on what a .json file is.
  const picked = (await pick().catch(unlessCancelled))?.[0];
  if (!picked) return undefined;
  return {
    size: picked.size ?? 0,
    async readText() {
      const [copy] = await keepLocalCopy({
        files: [{ uri: picked.uri, fileName: 'backup.json' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(copy.copyError);
      const path = decodeURI(copy.localUri.replace('file://', ''));
      return fs.readFile(path, 'utf8').finally(() => fs.unlink(path));
    },
  };
}
