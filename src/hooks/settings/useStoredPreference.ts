import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { useServices } from '../useServices';

/**
 * The value is undefined until it has been read. `schema` must be a module-level schema that catches a
 * missing or unknown value. Two callers with the same `key` do not share state.
 */
export function useStoredPreference<Value extends string>(key: string, schema: z.ZodType<Value>) {
  const { preferences, crashReporter } = useServices();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    void preferences
      .getItem(key)
      .catch((error) => crashReporter.reportError(error))
      .then((storedValue) => setValue(schema.parse(storedValue)));
  }, [key, schema, preferences, crashReporter]);

  const saveValue = useCallback(
    (newValue: Value) => {
      setValue(newValue);
      preferences.setItem(key, newValue).catch((error) => crashReporter.reportError(error));
    },
    [key, preferences, crashReporter],
  );

  return [value, saveValue] as const;
}
