import { Button } from '../../components/Button.js';
import { EntryList } from '../../components/EntryList.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Message } from '../../components/Message.js';
import { Sheet } from '../../components/Sheet.js';
import { useEntryList, useSetDeleted } from '../../hooks/useEntries.js';
import { KEEP_DELETED_DAYS } from '../../utils/journal/countdown.js';
import { counted } from '../../utils/journal/wording.js';

/** @param {{onClose: () => void}} props */
export function RecentlyDeleted({ onClose }) {
  const list = useEntryList({ list: 'deleted' });
  const setDeleted = useSetDeleted();
  return (
    <Sheet isTall title="Recently deleted" onClose={onClose}>
      <EntryList
        list={list}
        renderEntry={(entry) => (
          <EntryRow
            entry={entry}
            remark={`${counted(Number(entry.daysLeft), 'day')} left`}
            action={
              <Button
                label="Bring back"
                onPress={() => setDeleted({ id: entry.id, isDeleted: false })}
              />
            }
          />
        )}
        empty={
          <Message
            title="Nothing here"
            detail={`Notes that you delete wait here for at least ${KEEP_DELETED_DAYS} days, then are gone for good.`}
          />
        }
      />
    </Sheet>
  );
}
