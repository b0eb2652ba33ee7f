import {createContext, useContext, useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '../i18n/formatters';

const FormattersContext = createContext<Formatters | null>(null);

export function FormattersProvider({
  timezone,
  children,
}: PropsWithChildren<{timezone: string}>): ReactElement {
  const {t} = useTranslation();
  const formatters = useMemo(() => createFormatters(t, timezone), [t, timezone]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns formatters for the app's language and the agency's timezone. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null) {
    throw new Error('useFormatters requires a FormattersProvider ancestor');
  }
  return formatters;
}
