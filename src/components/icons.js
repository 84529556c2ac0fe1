// One by one: Metro does not shake the other 1,700 icons out of the package's index.
export { default as BibleIcon } from 'lucide-react-native/icons/book-open';
export { default as BookmarkIcon } from 'lucide-react-native/icons/bookmark';
export { default as CheckIcon } from 'lucide-react-native/icons/check';
export { default as DownIcon } from 'lucide-react-native/icons/chevron-down';
export { default as LeftIcon } from 'lucide-react-native/icons/chevron-left';
export { default as RightIcon } from 'lucide-react-native/icons/chevron-right';
export { default as EraserIcon } from 'lucide-react-native/icons/eraser';
export { default as PrayersIcon } from 'lucide-react-native/icons/hand-heart';
export { default as HomeIcon } from 'lucide-react-native/icons/house';
export { default as LibraryIcon } from 'lucide-react-native/icons/library-big';
export { default as NoteIcon } from 'lucide-react-native/icons/notebook-pen';
export { default as PlusIcon } from 'lucide-react-native/icons/plus';
export { default as SettingsIcon } from 'lucide-react-native/icons/settings';
export { default as CloseIcon } from 'lucide-react-native/icons/x';

/** @typedef {import('lucide-react-native').LucideIcon} Icon */
