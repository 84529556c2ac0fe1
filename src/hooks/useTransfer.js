import { backUp, exportText, restore } from '../redux/transferSlice.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

export function useTransfer() {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector((state) => state.transfer),
    backUp: () => dispatch(backUp()),
    restore: () => dispatch(restore()),
    exportText: () => dispatch(exportText()),
  };
}
