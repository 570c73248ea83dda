module.exports = function createBabelConfig(api) {
  api.cache(true);
  // zustand's browser build reads import.meta, which Metro's classic script cannot parse.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
