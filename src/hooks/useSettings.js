import { useEffect } from 'react';
import { settingsApi } from '../redux/settingsSlice.js';
import { applyTheme } from '../utils/device/appearance';
import { useAppSelector } from './useStore.js';

export const useSettings = () => useAppSelector((state) => state.settings);

export const useDefaultTranslation = () => useAppSelector((state) => state.settings.translation);

export const useChangeSettings = () => settingsApi.useChangeSettingsMutation()[0];

/** Keeps what the system draws in step with the chosen theme. */
export function useDeviceTheme() {
  const { theme } = useSettings();
  useEffect(() => applyTheme(theme), [theme]);
}
