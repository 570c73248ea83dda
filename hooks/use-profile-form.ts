import type { Profession, Profile } from '@/lib/api/generated';
import { formatPhone } from '@/lib/format/phone';
import { profileSchema } from '@/lib/validation/profile';

import { type Form, useForm } from './use-form';
import { useSaveProfile } from './use-profile';

export interface ProfileValues {
  firstName: string;
  lastName: string;
  profession: Profession | '';
  professionOther: string;
  phone: string;
  licenceNumber: string;
}

export function useProfileForm(
  profile: Profile | undefined,
  onSaved: () => void,
): Form<ProfileValues> {
  const save = useSaveProfile();
  const initialValues: ProfileValues = {
    firstName: profile?.firstName ?? '',
    lastName: profile?.lastName ?? '',
    profession: profile?.profession ?? '',
    professionOther: profile?.professionOther ?? '',
    phone: formatPhone(profile?.phone ?? ''),
    licenceNumber: profile?.licenceNumber ?? '',
  };
  return useForm({
    schema: profileSchema,
    initialValues,
    fieldByErrorCode: { has_active_applications: 'profession' },
    onSubmit: async (request) => {
      await save.mutateAsync(request);
      onSaved();
    },
  });
}
