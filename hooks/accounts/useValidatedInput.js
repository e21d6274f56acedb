import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The value of one input. Its error, from `getError(value, t)`, shows once `validateInput` has been called. */
export function useValidatedInput(getError, initialValue = '') {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const error = getError(value, t);

  function validateInput() {
    setIsErrorShown(true);
    return error === null;
  }

  return {
    value,
    setValue,
    validateInput,
    fieldProps: { value, onChangeText: setValue, error: isErrorShown ? error : null },
  };
}

/** Shows the error of each of `inputs`, and returns true when there is none. */
export function validateInputs(...inputs) {
  return inputs.map((input) => input.validateInput()).every(Boolean);
}
