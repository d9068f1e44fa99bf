import type { NumberPrompt } from '@kerteriz/shared/cv-studio';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineAlert, TextField, useIsLargeText } from '../../../components/ui';
import { listNumberFields, type FixInput, type NumberErrors } from './fixAnswer';

interface NumberFieldsProps {
  prompt: NumberPrompt;
  input: FixInput;
  errors: NumberErrors;
  onChange: (input: FixInput) => void;
  onPostpone: () => void;
}

export function NumberFields({ prompt, input, errors, onChange, onPostpone }: NumberFieldsProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const [isHintShown, setIsHintShown] = useState(false);
  const isLargeText = useIsLargeText();
  const isAmount = prompt.type === 'amount';
  return (
    <>
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
        {listNumberFields(prompt).map((field) => (
          <TextField
            key={field}
            className={isLargeText ? '' : 'flex-1'}
            label={t(`fix.fields.${field}`)}
            suffix={prompt.unit}
            hint={isAmount ? t('fix.amountHint') : undefined}
            inputMode={isAmount ? 'text' : 'decimal'}
            autoCorrect={false}
            value={input[field] ?? ''}
            error={errors[field] && t(`fix.errors.${errors[field]}`)}
            onChangeText={(text) => onChange({ ...input, [field]: text })}
          />
        ))}
      </View>
      {isHintShown ? (
        <InlineAlert icon={SearchCheck} tone="tint" title={t('fix.unknownTitle')} message={prompt.sourceHint}>
          <Button label={t('fix.later')} variant="secondary" size="small" className="grow" onPress={onPostpone} />
        </InlineAlert>
      ) : (
        <Button
          label={t('fix.unknown')}
          variant="ghost"
          size="small"
          className="-my-3 -ml-4 self-start"
          onPress={() => setIsHintShown(true)}
          icon={SearchCheck}
        />
      )}
    </>
  );
}
