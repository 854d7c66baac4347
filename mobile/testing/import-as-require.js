/** A Babel plugin. Metro gives `import()` its meaning in the app, and Jest has none for it. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${source}))`);
    },
  },
});
