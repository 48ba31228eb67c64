const RULE_COLORS = ['accent', 'info', 'success', 'plan', 'warning', 'danger'];

/** Returns the theme colour of a price rule, or of the base price when `ruleIndex` is undefined. */
export function getRuleColor(ruleIndex) {
  return ruleIndex === undefined ? 'border' : RULE_COLORS[ruleIndex % RULE_COLORS.length];
}
