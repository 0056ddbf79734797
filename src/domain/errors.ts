/** A write or a calculation that a business rule refuses. `message` is shown to the user. */
export class RuleError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'RuleError';
  }
}

/** Returns the refusal instead of throwing it, for a screen that shows either outcome. */
export function captureRuleError<Value>(calculate: () => Value): Value | RuleError {
  try {
    return calculate();
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}
