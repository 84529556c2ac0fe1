import { useCallback } from 'react';
import { useNotify } from '../../hooks/useNotices.js';
import { MOST_KEPT, charactersOver } from '../../utils/journal/limits.js';
import { formatNumber } from '../../utils/journal/wording.js';

/** Whether a field may take a text. A refusal is told. */
export function useLengthGuard() {
  const notify = useNotify();
  return useCallback(
    (/** @type {string} */ text) => {
      if (charactersOver(text, MOST_KEPT) === 0) return true;
      notify({
        message: `That text is too long to add: it would pass ${formatNumber(MOST_KEPT)} characters. Your note is unchanged.`,
        isError: true,
      });
      return false;
    },
    [notify],
  );
}
