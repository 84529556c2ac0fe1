import { JournalTrouble } from '../components/JournalTrouble.js';
import { NoticeProvider } from '../components/Notices.js';
import { Sheet, SheetBody } from '../components/Sheet.js';
import { DoubleTapGuard } from '../components/doubleTap';
import { ThemeProvider } from '../components/theme.js';
import { useDailyPurge } from '../hooks/useEntries.js';
import { useNotices, useShownNotice } from '../hooks/useNotices.js';
import { useDeviceTheme, useSettings } from '../hooks/useSettings.js';
import { useSharing } from '../hooks/useSharing.js';
import { DAMAGED } from '../utils/journal/failure.js';
import { RootNavigator } from './RootNavigator.js';

/** What belongs to no one screen. */
function AppWide() {
  const { isDamageShown, acknowledgeDamage } = useNotices();
  const { saveJournalFile } = useSharing();
  useDailyPurge();
  useDeviceTheme();
  return (
    isDamageShown && (
      <Sheet title="Your journal needs attention" onClose={acknowledgeDamage}>
        <SheetBody>
          <JournalTrouble kind="damaged" message={DAMAGED} onSaveFile={saveJournalFile} />
        </SheetBody>
      </Sheet>
    )
  );
}

/** Apart from the shell, so that a notice does not draw the screens again. @param {{children: import('react').ReactNode}} props */
const Notices = ({ children }) => <NoticeProvider {...useShownNotice()}>{children}</NoticeProvider>;

export function AppShell() {
  const { theme, textSize } = useSettings();
  return (
    <ThemeProvider theme={theme} textSize={textSize}>
      <DoubleTapGuard>
        <Notices>
          <RootNavigator />
          <AppWide />
        </Notices>
      </DoubleTapGuard>
    </ThemeProvider>
  );
}
