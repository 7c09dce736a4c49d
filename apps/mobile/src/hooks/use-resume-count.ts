import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** How often the app has returned to the foreground since the mount. As a dependency, it reruns an effect on resume. */
export function useResumeCount(): number {
  const [resumeCount, setResumeCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setResumeCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  return resumeCount;
}
