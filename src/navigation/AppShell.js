import { JournalTrouble } from '../components/JournalTrouble.js';
import { Sheet, SheetBody } from '../components/Sheet.js';
import { Toast } from '../components/Toast.js';
import { ThemeProvider } from '../components/theme.js';
import { useDailyPurge } from '../hooks/useEntries.js';
import { useNotices } from '../hooks/useNotices.js';
import { useDeviceTheme, useSettings } from '../hooks/useSettings.js';
import { useSharing } from '../hooks/useSharing.js';
import { DAMAGED } from '../utils/journal/failure.js';
import { RootNavigator } from './RootNavigator.js';

/** What belongs to no one screen. */
function AppWide() {
  const { notice, isDamageShown, acknowledgeDamage } = useNotices();
  const { saveJournalFile } = useSharing();
  useDailyPurge();
  useDeviceTheme();
  return (
    <>
      <Toast notice={notice} />
      {isDamageShown && (
        <Sheet title="Your journal needs attention" onClose={acknowledgeDamage}>
          <SheetBody>
            <JournalTrouble kind="damaged" message={DAMAGED} onSaveFile={saveJournalFile} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

export function AppShell() {
  const { theme, textSize } = useSettings();
  return (
    <ThemeProvider theme={theme} textSize={textSize}>
      <RootNavigator />
      <AppWide />
    </ThemeProvider>
  );
}
