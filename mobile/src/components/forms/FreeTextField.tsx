import { formatNumber } from '@kerteriz/shared/locale';
import { containsNationalId } from '@kerteriz/shared/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales';
import { TextField, type TextFieldProps } from '../ui';

export interface FreeTextFieldProps extends TextFieldProps {
  value: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
}

/** A TextField that warns as soon as its text holds a national ID or is too long. */
export function FreeTextField({ characterLimit, error, ...props }: FreeTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const limit = characterLimit === undefined ? undefined : formatNumber(characterLimit, language);
  const counter = limit && `${formatNumber(props.value.length, language)} / ${limit}`;
  const isTooLong = props.value.trim().length > (characterLimit ?? Infinity);
  const lengthError = isTooLong ? t('validation.tooLong', { limit }) : undefined;
  const nationalIdError = containsNationalId(props.value) ? t('validation.nationalId') : undefined;
  return <TextField hint={counter} {...props} error={nationalIdError ?? lengthError ?? error} />;
}
