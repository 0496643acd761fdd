const minify = require('@expo/metro/metro-minify-terser');

const LETTERS = 'etnrosaiuclfdphmgvybwkxjqzETNROSAIUCLFDPHMGVYBWKXJQZ';

/** @returns {string} */
const nameOf = (n) =>
  (n < LETTERS.length ? '' : nameOf(Math.floor(n / LETTERS.length) - 1)) + LETTERS[n % LETTERS.length];

/** Terser picks its short names afresh for each module. The same names in all of them compress 3% better. */
module.exports = ({ config, ...module }) =>
  minify({ ...module, config: { ...config, mangle: { ...config.mangle, nth_identifier: { get: nameOf } } } });
