/** A Babel plugin that replaces Metro's `require.context`, which Jest lacks, with expo-router's. */
module.exports = function replaceRequireContext({ template }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('require.context')) {
          path.replaceWith(
            template.expression.ast`require('expo-router/testing-library').getMockContext`,
          );
        }
      },
    },
  };
};
