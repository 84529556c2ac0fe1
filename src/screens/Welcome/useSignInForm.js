import { useState } from 'react';
import * as z from 'zod/mini';
import { useAccount, useAccountActions, useNetwork } from '../../hooks/useAccount.js';
import { useAccountForm } from '../../hooks/useAccountForm.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { codeRequestSchema, loginSchema, verifySchema } from '../../utils/sync/accountSchemas.js';
import { serverSchema } from '../../utils/sync/serverAddress.js';

// A browser has already refused to run the app from anywhere unsafe.
const OWN_ORIGIN = z.object({ server: z.string() });
const UNREACHABLE = 'Connect to sign in. The server could not be reached.';

/** Signing in, signing up and replacing a forgotten password are one form, with or without a code. */
export function useSignInForm() {
  const { owner } = useAccount();
  const actions = useAccountActions();
  const { defaultServer, canChooseServer, isOffline } = useNetwork();
  const signOut = useSignOut();
  const form = useAccountForm(
    { server: owner?.server ?? defaultServer, email: owner?.email ?? '', password: '', code: '' },
    UNREACHABLE,
  );
  const [sent, setSent] = useState(
    /** @type {import('../../components/AccountFields.js').SentCode | undefined} */ (undefined),
  );
  const { values } = form;

  /**
   * Nothing is sent for one account while the journal is another's.
   * @template {{email: string}} Body
   * @param {z.ZodMiniType<Body>} schema
   * @param {object} input
   * @param {(server: string, body: Body) => Promise<unknown>} send
   */
  const submit = (schema, input, send) =>
    form.submit(
      z.intersection(schema, canChooseServer ? serverSchema : OWN_ORIGIN),
      input,
      (checked) =>
        owner && (owner.server !== checked.server || owner.email !== checked.email)
          ? signOut.begin()
          : send(checked.server, schema.parse(checked)),
    );

  return {
    form,
    sent,
    canChooseServer,
    problem: form.problem ?? (isOffline ? 'Connect to sign in' : undefined),
    signOutQuestion: signOut.question,
    signIn: () =>
      sent
        ? submit(
            verifySchema,
            { ...values, password: values.password || undefined },
            actions.signIn,
          )
        : submit(loginSchema, values, actions.signIn),
    requestCode: () =>
      submit(codeRequestSchema, values, async (server, { email }) => {
        const { delivery } = await actions.requestCode(server, email);
        form.change('code', '');
        setSent({ email, delivery, isRepeat: Boolean(sent) });
      }),
    changeEmail() {
      form.change('code', '');
      setSent(undefined);
    },
  };
}

/** @typedef {ReturnType<typeof useSignInForm>} SignInForm */
