import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useBaseVersion } from './useBaseVersion';

interface ConflictOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  write: { error: unknown; reset(): void };
  /** Undefined for a record that is not stored yet. */
  latestVersion: number | undefined;
  latestValues: Values;
  /** Fields that form one value, so that an edit of one keeps them all. */
  linkedFields?: readonly (keyof Values)[];
}

interface ConflictResolution {
  /** The version to send. */
  version: number | undefined;
  /** Replaces the input with the stored record. */
  loadLatest(): void;
}

function pickEditedValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  linkedFields: readonly (keyof Values)[],
): FieldValues {
  const initialValues: FieldValues = form.formState.defaultValues ?? {};
  const values = form.getValues();
  const editedNames = Object.keys(values).filter(
    name =>
      JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
  const keptNames = editedNames.some(name => linkedFields.includes(name))
    ? [...editedNames, ...linkedFields]
    : editedNames;
  return Object.fromEntries(keptNames.map(name => [name, values[name]]));
}

/**
 * After a version conflict, fields that the user has not edited take the stored
 * values, so that saving again does not revert another editor's change to them.
 */
export function useConflictResolution<Values extends FieldValues>({
  form,
  write,
  latestVersion,
  latestValues,
  linkedFields = [],
}: ConflictOptions<Values>): ConflictResolution {
  const version = useBaseVersion(latestVersion, write.error);
  const mergedVersion = useRef(version);

  const mergeLatestValues = useEffectEvent(() => {
    const editedValues = pickEditedValues(form, linkedFields);
    form.reset(latestValues);
    form.reset(
      { ...latestValues, ...editedValues },
      { keepDefaultValues: true },
    );
  });
  useEffect(() => {
    if (
      mergedVersion.current !== undefined &&
      mergedVersion.current !== version
    ) {
      mergeLatestValues();
    }
    mergedVersion.current = version;
  }, [version]);

  return {
    version,
    loadLatest() {
      form.reset(latestValues);
      write.reset();
    },
  };
}
