/** An update sends only the fields that changed, so it does not overwrite another client's edit. */
export function pickChangedFields<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in after) {
    if (JSON.stringify(before[name]) !== JSON.stringify(after[name])) {
      changedFields[name] = after[name];
    }
  }
  return changedFields;
}
