/** @import { State, Store } from '../redux/store.js' */
import { useDispatch, useSelector } from 'react-redux';

export const useAppDispatch = /** @type {() => Store['dispatch']} */ (useDispatch);
export const useAppSelector = /** @type {import('react-redux').TypedUseSelectorHook<State>} */ (
  useSelector
);
