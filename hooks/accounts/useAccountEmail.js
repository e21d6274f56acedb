import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getAccountEmail } from '../../services/accounts/authentication';

/** Returns the signed-in account's address, or null until Auth has restored its session. */
export function useAccountEmail() {
  const { firebase } = useServices();
  const [email, setEmail] = useState(null);

  useEffect(() => {
    getAccountEmail(firebase).then(setEmail);
  }, [firebase]);

  return email;
}
