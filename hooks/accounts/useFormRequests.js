import { useState } from 'react';

import { useAction } from '../useAction';

/**
 * Runs the async `requests` of one form, by name and one at a time. `feedbackProps` is for FormFeedback,
 * which shows the latest failure and can repeat that request with what the form holds now.
 */
export function useFormRequests(requests) {
  const [latestRequestName, setLatestRequestName] = useState(null);
  const { runAction, isRunning, error } = useAction(
    (name, ...requestArguments) => {
      setLatestRequestName(name);
      return requests[name](...requestArguments);
    },
    { onError: () => {} },
  );

  return {
    runRequest: runAction,
    runningRequestName: isRunning ? latestRequestName : null,
    feedbackProps: { error, onRetry: () => runAction(latestRequestName) },
  };
}
