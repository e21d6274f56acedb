import { useRef } from 'react';

import EmailField from './EmailField';
import PasswordField from './PasswordField';

/** The email and password fields, in keyboard order. Other props go to the password field. */
export default function CredentialFields({ emailInput, passwordInput, onSubmit, ...passwordProps }) {
  const passwordRef = useRef(null);

  return (
    <>
      <EmailField
        {...emailInput.fieldProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        {...passwordInput.fieldProps}
        onSubmitEditing={onSubmit}
        {...passwordProps}
      />
    </>
  );
}
