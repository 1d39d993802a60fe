/** A change that a product rule refuses. Nothing is saved, and the user is shown `message`. */
export class RuleError extends Error {
  /**
   * @param {string} kind Identifies the rule.
   * @param {string} message Text for the user.
   * @param {string} [field] The form field that the message belongs to.
   */
  constructor(kind, message, field) {
    super(message);
    this.name = 'RuleError';
    this.kind = kind;
    this.field = field;
  }
}
