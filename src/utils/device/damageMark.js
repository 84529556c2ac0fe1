// Remembers that the journal was found damaged, somewhere other than in the journal.
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;
const PATH = `${fs.dirs.DocumentDir}/journal-damaged`;

export const damageMark = {
  isSet: () => fs.exists(PATH),
  async set() {
    await fs.writeFile(PATH, '', 'utf8');
  },
  clear: () => fs.unlink(PATH),
};
