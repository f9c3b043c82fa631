import { failureOf } from '@/services/api/failure';
import { showToast } from '@/services/toast';

import { useLanguage } from './use-language';

/** Says why a write failed, as in `accept(id).unwrap().catch(toastFailure)`. */
export function useFailureToast(): (error: unknown) => void {
  const language = useLanguage();
  return (error) => {
    const failure = failureOf(error);
    // The sign-in screen that a 401 brings up says it better.
    if (failure.code !== 'unauthorized')
      showToast('error', language.failure(failure));
  };
}
