import { useEffect, useState } from 'react';

import { useServices } from '../../store/AppContext';

/** True until the device answers otherwise, so that the usual layout does not shift. */
export function useHasMailAccount(): boolean {
  const { mailer, errorReporter } = useServices();
  const [hasAccount, setHasAccount] = useState(true);
  useEffect(() => {
    mailer.isAvailable().then(setHasAccount, errorReporter.captureException);
  }, [mailer, errorReporter]);
  return hasAccount;
}
