import { parseSync, traverse } from '@babel/core';

const words = (text) => text.trim().split(/\s+/);

const HERMES = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int8Array Int16Array Int32Array
  JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String
  Symbol SyntaxError TextEncoder TypeError Uint8Array Uint8ClampedArray Uint16Array Uint32Array URIError
  WeakMap WeakRef WeakSet arguments atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent
  escape eval globalThis isFinite isNaN parseFloat parseInt undefined unescape`);

// From react-native's Libraries/Core and src/private/setup, and Metro's runtime.
const REACT_NATIVE = words(`
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers Request Response URL
  URLSearchParams WebSocket XMLHttpRequest __DEV__ __d __r cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch global nativeFabricUIManager navigator
  performance process queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate
  setInterval setTimeout window`);

// index.js installs it.
const POLYFILLED = ['crypto'];

/** Uses that are safe, each with a piece of text from the one module that it is allowed in. */
const REVIEWED = [
  // Tested for, or set, as a property of the global object.
  ['nativePerformanceNow', '__BUNDLE_START_TIME__'],
  ['RN$Bridgeless', 'RN$Bridgeless'],
  ['REACT_NAVIGATION_DEVTOOLS', 'globalThis.REACT_NAVIGATION_DEVTOOLS ??='],
  // Reached only in a browser or under Jest.
  ['document', 'disableHover'],
  ['location', 'Sensor is not available'],
  ['jest', 'defaultFramerateConfig'],
  ['HTMLElement', 'isHTMLElement'],
  ['HTMLFormElement', 'isHTMLElement'],
  // In React Native's experimental VirtualView, which the app never renders.
  ['VirtualViewMode', 'useVirtualViewLogging'],
  ['VirtualViewRenderState', 'useVirtualViewLogging'],
];

const PROVIDED = new Set([...HERMES, ...REACT_NATIVE, ...POLYFILLED]);

/** The globals that a Metro bundle uses without first testing for them, and that a phone lacks. */
export function missingGlobals(bundle) {
  const missing = new Set();
  const ast = parseSync(bundle, { configFile: false, babelrc: false, sourceType: 'script' });
  traverse(ast, {
    ReferencedIdentifier(path) {
      const { name, loc } = path.node;
      if (PROVIDED.has(name) || path.scope.getBinding(name)) return;
      const { start, end } = path.find((parent) => parent.parentPath.isProgram()).node;
      const module = bundle.slice(start, end);
      const isTested = new RegExp(`typeof ${name.replaceAll('$', '\\$')}\\b`).test(module);
      if (isTested || REVIEWED.some(([each, text]) => each === name && module.includes(text)))
        return;
      missing.add(`${name}, line ${loc.start.line}`);
    },
  });
  return [...missing];
}
