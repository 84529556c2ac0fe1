import { useEffect } from 'react';
import { damageAcknowledged, noticeExpired, noticeRaised } from '../redux/noticesSlice.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

const SHOWN_MS = { plain: 3000, error: 8000 };

export function useNotices() {
  const dispatch = useAppDispatch();
  const { notice, isDamageShown } = useAppSelector((state) => state.notices);
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(
      () => dispatch(noticeExpired()),
      notice.isError ? SHOWN_MS.error : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
  return { notice, isDamageShown, acknowledgeDamage: () => dispatch(damageAcknowledged()) };
}

export function useNotify() {
  const dispatch = useAppDispatch();
  return (/** @type {import('../redux/noticesSlice.js').Notice} */ notice) =>
    dispatch(noticeRaised(notice));
}
