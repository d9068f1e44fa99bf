import { INVALID_PHONE_ISSUE } from '@kerteriz/shared/account';
import { contactSchema, type ContactAnswers } from '@kerteriz/shared/cv-editor';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeTextField, translateIssue, translateIssueCode } from '../../../components/forms';
import type { TextFieldProps } from '../../../components/ui';
import type { StepProps } from './useCvBuilder';

const INPUT_PROPS: Record<keyof ContactAnswers, Partial<TextFieldProps>> = {
  name: { icon: UserRound, autoComplete: 'name', autoCapitalize: 'words' },
  email: { icon: Mail, autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
  phone: { icon: Phone, autoComplete: 'tel', inputMode: 'tel' },
  city: { icon: MapPin, autoCapitalize: 'words' },
  link: { icon: Link, inputMode: 'url', autoCapitalize: 'none' },
};

export function ContactStep({ builder }: StepProps): ReactElement[] {
  const { t } = useTranslation('cvEditor');
  const { contact } = builder.draft;
  const issues = builder.showsErrors ? contactSchema.safeParse(contact, { error: translateIssue }).error?.issues : [];
  const errorMessages = { [INVALID_PHONE_ISSUE]: t('builder.invalidPhone') };
  return contactSchema
    .keyof()
    .options.map((name) => (
      <FreeTextField
        key={name}
        {...INPUT_PROPS[name]}
        autoCorrect={false}
        label={t(`builder.contact.${name}`)}
        value={contact[name]}
        error={translateIssueCode(issues?.find(({ path }) => path[0] === name)?.message, errorMessages)}
        onChangeText={(text) => builder.setFields({ contact: { ...contact, [name]: text } })}
      />
    ));
}
