/** A Babel plugin that replaces Metro's `require.context(path)`, which jest lacks, with expo-router's. */
module.exports = function createRequireContextPlugin({ template }) {
  return {
    visitor: {
      CallExpression(call) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        call.replaceWith(
          template.expression.ast`require('expo-router/internal/testing').requireContext(
            require('node:path').resolve(__dirname, ${call.node.arguments[0]})
          )`,
        );
      },
    },
  };
};
