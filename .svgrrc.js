// SVG ids are global to a web page, and a gradient inside a hidden screen does not paint. Each
// component instance therefore prefixes its ids, and the references to them, with React.useId().

/** Returns the index in `value` at which an id starts, or -1 when the attribute holds none. */
function findIdIndex(attributeName, value) {
  if (attributeName === 'id') return 0;
  if (/href$/i.test(attributeName) && value.startsWith('#')) return '#'.length;
  return value.startsWith('url(#') ? 'url(#'.length : -1;
}

function createIdPrefixPlugin({ template, types }) {
  const buildValue = template.expression('%%before%% + idPrefix + %%after%%');
  return {
    visitor: {
      JSXAttribute({ node }) {
        if (!types.isStringLiteral(node.value)) return;
        const { value } = node.value;
        const idIndex = findIdIndex(node.name.name, value);
        if (idIndex === -1) return;
        node.value = types.jsxExpressionContainer(
          buildValue({
            before: types.stringLiteral(value.slice(0, idIndex)),
            after: types.stringLiteral(value.slice(idIndex)),
          }),
        );
      },
    },
  };
}

module.exports = {
  jsx: { babelConfig: { plugins: [createIdPrefixPlugin] } },
  template: ({ imports, componentName, props, jsx, exports }, { tpl }) => tpl`
    ${imports};
    function ${componentName}(${props}) {
      const idPrefix = React.useId();
      return ${jsx};
    }
    ${exports};
  `,
};
