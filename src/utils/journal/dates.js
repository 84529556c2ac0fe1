import dayjs from 'dayjs';

// Calendar dates are YYYY-MM-DD text. Day.js reads that form as local time, so none passes through UTC.

export const KEEP_DELETED_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** @param {Date | string} [moment] */
export const localDate = (moment) => dayjs(moment).format('YYYY-MM-DD');

/** Noon, which no change of clocks skips. @param {string} date */
export const toLocalNoon = (date) => dayjs(date).hour(12).toDate();

/** From 1. @param {string} date */
export const dayOfYear = (date) => dayjs(date).diff(dayjs(date).startOf('year'), 'day') + 1;

/** "5 Jan 2027" @param {string} date */
export const formatDate = (date) => dayjs(date).format('D MMM YYYY');

/** "Tuesday 5 January" @param {string} date */
export const formatWeekday = (date) => dayjs(date).format('dddd D MMMM');

export const msUntilTomorrow = () => dayjs().add(1, 'day').startOf('day').diff(dayjs());

export const timestamp = () => new Date().toISOString();

/** Records deleted before this moment are past saving. */
export const purgeCutoff = () => new Date(Date.now() - KEEP_DELETED_DAYS * DAY_MS).toISOString();

/** @param {string} deletedAt */
export const daysUntilPurge = (deletedAt) =>
  Math.max(1, Math.ceil(KEEP_DELETED_DAYS - (Date.now() - Date.parse(deletedAt)) / DAY_MS));
