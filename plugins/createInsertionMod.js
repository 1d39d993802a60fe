const { CodeGenerator } = require('expo/config-plugins');

/**
 * Returns a mod that inserts `code` into a Swift or Kotlin file, `offset` lines after the first
 * match of `anchor`. It replaces an earlier insertion with the same `tag`, and throws if `anchor`
 * has no match.
 */
module.exports = function createInsertionMod({ tag, code, anchor, offset }) {
  return (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: code,
      tag,
      anchor,
      offset,
      comment: '//',
    }).contents;
    return config;
  };
};
