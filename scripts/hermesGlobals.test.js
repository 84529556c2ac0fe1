import { missingGlobals } from './hermesGlobals.js';

test('a global that phones lack is caught, unless its module tests for it', () => {
  const bundle = `__d(function () { return structuredClone(new Map()); });
    __d(function () { return typeof Buffer === 'undefined' ? null : Buffer.from(''); });`;
  expect(missingGlobals(bundle)).toEqual(['structuredClone, line 1']);
});
