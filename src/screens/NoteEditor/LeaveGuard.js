/** @import { NavigationAction } from '@react-navigation/native' */
/** @import { Autosave } from '../../hooks/useAutosave.js' */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';

/**
 * Lets the editor close once its text is stored, and asks first if it cannot be.
 * @param {{autosave: Autosave, onCopy: () => void}} props
 */
export function LeaveGuard({ autosave, onCopy }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(
    /** @type {NavigationAction | undefined} */ (undefined),
  );
  const stay = () => setHeldAction(undefined);

  usePreventRemove(autosave.state !== 'saved' && autosave.state !== 'blank', async ({ data }) => {
    if (await autosave.readyToLeave()) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return (
    heldAction && (
      <Sheet title="Some of this note is not stored" onClose={stay}>
        <SheetBody>
          <AppText>
            {[...autosave.problems, 'If you leave now, that part will be lost.'].join(' ')}
          </AppText>
          <Button kind="primary" label="Keep editing" onPress={stay} />
          <Button
            label="Copy the text"
            onPress={() => {
              stay();
              onCopy();
            }}
          />
          <Button
            kind="danger"
            label="Leave anyway"
            onPress={() => {
              autosave.close();
              navigation.dispatch(heldAction);
            }}
          />
        </SheetBody>
      </Sheet>
    )
  );
}
