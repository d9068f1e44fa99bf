import { matchesSearchQuery } from '@kerteriz/shared/text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckMark } from './CheckMark';
import type { ChoiceGroupProps } from './choice';
import { playHaptic } from './haptics';
import { ListGroup, ListRow } from './List';
import { Text } from './Text';
import { TextField } from './TextField';

const MIN_SEARCHABLE_OPTION_COUNT = 20;

/** A grouped radio list. A long list gets a search field that ignores case and diacritics. */
export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const visibleOptions = options.filter((option) => matchesSearchQuery(option.label, searchQuery));
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextField
          label={t('actions.search')}
          isLabelHidden
          placeholder={t('actions.search')}
          icon={Search}
          autoCorrect={false}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
      )}
      {visibleOptions.length === 0 && <Text color="secondary">{t('states.noMatch')}</Text>}
      <ListGroup role="radiogroup" aria-label={label}>
        {visibleOptions.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => {
              playHaptic('select');
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}
