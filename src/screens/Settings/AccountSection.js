import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { Progress } from '../../components/Progress.js';
import { SignOutSheet } from '../../components/SignOutSheet.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { useSyncStatus } from '../../hooks/useSync.js';
import { describeSync } from '../../utils/sync/statusWords.js';
import { DeleteAccountSheet } from './DeleteAccountSheet.js';
import { PasswordSheet } from './PasswordSheet.js';
import { Section } from './Section.js';

/** @param {{children: string}} props */
const Remark = ({ children }) => (
  <AppText variant="detail" tone="muted">
    {children}
  </AppText>
);

/** @param {{explanation: string}} props */
function SignIn({ explanation }) {
  const { openWelcome } = useAppNavigation();
  return (
    <>
      <Remark>{explanation}</Remark>
      <WrappingRow>
        <Button label="Sign in" onPress={openWelcome} />
      </WrappingRow>
    </>
  );
}

function Sync() {
  const { status, parkedCount, syncNow } = useSyncStatus();
  const { summary, detail, isTrouble } = describeSync(status, parkedCount);
  return (
    <>
      {status.progress === undefined ? (
        <View role="status">
          <AppText variant="detail" tone={isTrouble ? 'danger' : 'muted'}>
            {summary}
          </AppText>
          {detail && <Remark>{detail}</Remark>}
        </View>
      ) : (
        <Progress label="Syncing" fraction={status.progress} />
      )}
      <WrappingRow>
        <Button label="Sync now" onPress={syncNow} />
      </WrappingRow>
    </>
  );
}

/** Whose journal this is, and how its sync stands. */
export function AccountSection() {
  const { owner, isSignedIn, isExpired } = useAccount();
  return (
    <Section title="Account">
      {owner ? (
        <AppText variant="control">{owner.email}</AppText>
      ) : (
        <SignIn explanation="With an account, your journal is on all your devices and outlasts a lost phone." />
      )}
      {isExpired && (
        <SignIn explanation="Sync is paused until you sign in again. What you write is kept on this device." />
      )}
      {isSignedIn && <Sync />}
    </Section>
  );
}

/** What is seldom needed, or hard to undo, and so is kept well below "Sync now". */
export function SignInSection() {
  const { owner, account } = useAccount();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState(/** @type {'password' | 'delete' | null} */ (null));
  if (sheet && !account) setSheet(null);
  if (!owner) return null;
  const close = () => setSheet(null);
  return (
    <Section title="Your sign-in">
      <Remark>
        Signing out removes your journal from this device, with its notes’ History. The journal
        comes back when you sign in.
      </Remark>
      <WrappingRow>
        {account && (
          <Button
            label={account.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => setSheet('password')}
          />
        )}
        <Button label="Sign out" disabled={signOut.isBusy} onPress={signOut.begin} />
        {account && (
          <Button kind="danger" label="Delete account" onPress={() => setSheet('delete')} />
        )}
      </WrappingRow>
      {signOut.isBusy && !signOut.question && <Remark>Sending your last changes…</Remark>}
      {signOut.question && <SignOutSheet {...signOut.question} />}
      {account && sheet === 'password' && <PasswordSheet onClose={close} />}
      {account && sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Section>
  );
}
