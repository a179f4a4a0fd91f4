import { createContext, useContext } from 'react';

import { createFormatter, type Formatter } from '@/application/localization/formatter';

export const FormatterContext = createContext(createFormatter('en'));

/** Returns `t` and the number, duration and date formats of the app's current language. */
export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
