import { useEffect, useState } from 'react';
import { adoptionSeen } from '../redux/accountSlice.js';
import { changePassword, finishOnboarding, signIn } from '../redux/accountThunks.js';
import { deleteAccount } from '../redux/signOutThunks.js';
import { useAppDispatch, useAppSelector, useServices } from './useStore.js';

/** @typedef {import('../utils/server/client.js').Proof} Proof */

export function useAccount() {
  const owner = useAppSelector((state) => state.account.owner);
  const account = useAppSelector((state) => state.account.account);
  return { owner, account, isSignedIn: account !== null, isExpired: owner !== null && !account };
}

export function useAccountActions() {
  const dispatch = useAppDispatch();
  const { client } = useServices();
  return {
    requestCode: client.requestCode,
    /** @type {(server: string, credentials: {email: string} & Proof) => Promise<void>} */
    signIn: (server, credentials) => dispatch(signIn(server, credentials)),
    finishOnboarding: () => dispatch(finishOnboarding()),
    /** @param {{newPassword?: string} & Proof} change */
    changePassword: (change) => dispatch(changePassword(change)),
    /** @type {(proof: Proof, options: {keepsJournal: boolean}) => Promise<void>} */
    deleteAccount: (proof, options) => dispatch(deleteAccount(proof, options)),
  };
}

export function useAdoption() {
  const dispatch = useAppDispatch();
  return {
    adoptedCount: useAppSelector((state) => state.account.adoptedCount),
    dismiss: () => dispatch(adoptionSeen()),
  };
}

export function useNetwork() {
  const { DEFAULT_SERVER, canChooseServer, watchOffline } = useServices().network;
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => watchOffline(setIsOffline), [watchOffline]);
  return { defaultServer: DEFAULT_SERVER, canChooseServer, isOffline };
}

export const useIsFirstLaunch = () => useAppSelector((state) => state.account.isFirstLaunch);

export const useErasures = () => useAppSelector((state) => state.account.erasures);
