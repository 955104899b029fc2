const TEXT_PROPS =
  '/^(aria-(label|valuetext)|accessibility(Label|Hint)|placeholder|hint|title|subtitle|description|label|.+Label)$/';
const HAS_WORD = '/[A-Za-z]{2}/';

/** The `no-restricted-syntax` entries that reject text which bypasses the catalogues. */
module.exports = [
  `JSXText[value=${HAS_WORD}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${HAS_WORD}]`,
  `JSXElement > JSXExpressionContainer > ConditionalExpression > Literal[value=${HAS_WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${HAS_WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > Literal[value=${HAS_WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > ConditionalExpression > Literal[value=${HAS_WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${HAS_WORD}]`,
  `CallExpression[callee.name="showToast"] > Literal:first-child`,
].map(selector => ({ selector, message: 'Text for users must come from t().' }));
