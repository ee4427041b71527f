import type { FieldDefinitions } from '../../../domain/fields/fieldGroup';
import type { FieldReading } from '../../../domain/fields/numericEntry';

function joinLabels(labels: string[]): string {
  return labels.join(', ').replace(/, ([^,]*)$/, ' and $1');
}

/** Says which of the fields in `names` block a result; invalid ones first. */
export function describeNeededInputs<Name extends string>(
  definitions: FieldDefinitions<Name>,
  readings: Record<Name, FieldReading>,
  names: NoInfer<Name>[],
): string | undefined {
  const listLabels = (status: FieldReading['status']): string[] =>
    names
      .filter(name => readings[name].status === status)
      .map(name => definitions[name].label);
  const invalidLabels = listLabels('invalid');
  if (invalidLabels.length > 0) {
    return `Check ${joinLabels(invalidLabels)}`;
  }
  const emptyLabels = listLabels('empty');
  return emptyLabels.length > 0
    ? `Enter ${joinLabels(emptyLabels)}`
    : undefined;
}
