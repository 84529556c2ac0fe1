import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { useTransfer } from '../../hooks/useTransfer.js';
import { formatDate, localDate } from '../../utils/journal/dates.js';
import { Section } from './Section.js';

export function BackupSection() {
  const { isBusy, lastBackupAt, confirmsSaving, backUp, restore, exportText } = useTransfer();
  const caveat = confirmsSaving ? '' : ', if its download was saved';
  return (
    <Section title="Your journal">
      <AppText variant="control">
        {lastBackupAt
          ? `Last backup: ${formatDate(localDate(lastBackupAt))}${caveat}`
          : 'No backup yet'}
      </AppText>
      <AppText variant="detail" tone="muted">
        Your journal lives only on this device. A backup file carries it to a new one, and restoring
        never discards what is already there.
      </AppText>
      <WrappingRow>
        <Button label="Back up" disabled={isBusy} onPress={backUp} />
        <Button label="Restore" disabled={isBusy} onPress={restore} />
        <Button label="Export as text" disabled={isBusy} onPress={exportText} />
      </WrappingRow>
    </Section>
  );
}
