/** @param {number} number */
export const formatNumber = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** @type {(count: number, one: string, many?: string) => string} */
export const counted = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;
