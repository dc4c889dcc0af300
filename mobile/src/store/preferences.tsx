import { ALL_FOLDER_ID } from '@rangebell/core';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { z } from 'zod';
import { useDevice, type KeyValueStorage } from '../device';
import { useRequiredContext } from '../hooks/common/useRequiredContext';
import { readStoredJson, STORAGE_KEYS } from './storage';

/** Settings that stay on this phone. A missing or invalid value takes its default. */
const preferencesSchema = z.object({
  hideAmounts: z.boolean().catch(false),
  positionSort: z.enum(['urgency', 'value', 'fees']).catch('urgency'),
  flippedPairs: z.array(z.string()).catch([]),
  widgetFolderId: z.string().catch(ALL_FOLDER_ID),
});
export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

const PreferencesContext = createContext<
  [Preferences, Dispatch<SetStateAction<Preferences>>] | null
>(null);
PreferencesContext.displayName = 'PreferencesContext';

export async function loadPreferences(
  storage: KeyValueStorage,
): Promise<Preferences> {
  const preferences = await readStoredJson(
    storage,
    STORAGE_KEYS.preferences,
    preferencesSchema,
  );
  return preferences ?? DEFAULT_PREFERENCES;
}

type Props = { initialPreferences: Preferences; children: ReactNode };

export function PreferencesProvider({ initialPreferences, children }: Props) {
  const { storage } = useDevice();
  const state = useState(initialPreferences);
  const [preferences] = state;

  useEffect(() => {
    if (preferences !== initialPreferences) {
      storage.setItem(STORAGE_KEYS.preferences, JSON.stringify(preferences));
    }
  }, [storage, preferences, initialPreferences]);

  return <PreferencesContext value={state}>{children}</PreferencesContext>;
}

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const [preferences, setPreferences] = useRequiredContext(PreferencesContext);
  const setValue = useCallback(
    (value: Preferences[Name]) =>
      setPreferences(current => ({ ...current, [name]: value })),
    [name, setPreferences],
  );
  return [preferences[name], setValue] as const;
}
