// zustand/middleware uses import.meta, which a classic browser script cannot evaluate.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
