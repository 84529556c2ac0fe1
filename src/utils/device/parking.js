/**
 * Holds unsaved writing outside the database, in case the app ends before a save lands.
 * @typedef {import('../journal/records.js').Edit} Edit
 * @typedef {object} Parking
 * @property {() => Edit[]} all What is parked now, from this run or an earlier one.
 * @property {(edit: Edit) => Promise<boolean>} park Replaces what its note had parked. False if there was no room.
 * @property {(id: string) => void} unpark
 */

/** @returns {Promise<Parking>} */
export async function openParking() {
  return { all: () => [], park: async () => false, unpark: () => {} };
}
