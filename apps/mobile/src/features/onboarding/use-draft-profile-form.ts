import { useEffect } from 'react';
import { useOnboardingDraft } from './draft-store';
import { useProfileForm, type ProfileForm } from './use-profile-form';

/** The profile form, saved to the draft as it is typed. */
export function useDraftProfileForm(): ProfileForm {
  const profile = useOnboardingDraft((draft) => draft.profile);
  const initialInput = useOnboardingDraft((draft) => draft.profileInput);
  const form = useProfileForm({ profile, initialInput });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useOnboardingDraft.setState({ profileInput: values }),
      }),
    [form],
  );
  return form;
}
