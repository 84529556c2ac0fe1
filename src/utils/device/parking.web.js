const PARKED = 'draft:';

/** @type {typeof import('./parking.js').openParking} */
export const openParking = async () => ({
  all: () =>
    Object.entries(localStorage).flatMap(([key, json]) =>
      key.startsWith(PARKED) ? { draft: JSON.parse(json) } : [],
    ),
  async park({ draft }) {
    localStorage.setItem(PARKED + draft.id, JSON.stringify(draft));
    return true;
  },
  unpark: (id) => localStorage.removeItem(PARKED + id),
});
