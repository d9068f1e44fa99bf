import {
  Button,
  ChipGroup,
  IconButton,
  ListGroup,
  OptionCard,
  SegmentedControl,
  SelectField,
  SwitchRow,
  TextField,
  useToast,
} from '@kerteriz/mobile/src/components/ui';
import { PROVINCES } from '@kerteriz/shared/career';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

export default { title: 'Controls' };

const TARGET_OPTIONS = ['Yeni iş', 'Terfi', 'İlk iş'].map((label) => ({ value: label, label }));
const PROVINCE_OPTIONS = PROVINCES.map((label) => ({ value: label, label }));

export function Buttons(): ReactElement {
  const showToast = useToast();
  const onPress = (): void => showToast('Pressed');
  return (
    <>
      {(['primary', 'secondary', 'dark', 'danger', 'ghost'] as const).map((variant) => (
        <Button key={variant} label={variant} variant={variant} icon={Mail} onPress={onPress} />
      ))}
      <Button label="count" count={7} onPress={onPress} />
      <Button label="isLoading" isLoading onPress={onPress} />
      <Button label="isDisabled" isDisabled onPress={onPress} />
      <IconButton label="Add" icon={Plus} onPress={onPress} />
    </>
  );
}

export function Choices(): ReactElement {
  const [target, setTarget] = useState('Terfi');
  const [isOn, setIsOn] = useState(true);
  const group = { label: 'Hedef', options: TARGET_OPTIONS, value: target, onChange: setTarget };
  return (
    <>
      <SegmentedControl {...group} />
      <ChipGroup {...group} />
      {TARGET_OPTIONS.map(({ value }) => (
        <OptionCard key={value} title={value} isSelected={value === target} onPress={() => setTarget(value)} />
      ))}
      <ListGroup>
        <SwitchRow title="Bildirimler" isOn={isOn} onChange={setIsOn} />
      </ListGroup>
    </>
  );
}

export function Fields(): ReactElement {
  const [province, setProvince] = useState<string>();
  return (
    <>
      <TextField label="Önce" suffix="gün" hint="Tahmini değer yazmayın." />
      <TextField label="E-posta" defaultValue="elif@" error="Adresi ad@ornek.com biçiminde yazın." />
      <TextField label="Notlar" multiline />
      <SelectField label="Şehir" options={PROVINCE_OPTIONS} value={province} onChange={setProvince} />
    </>
  );
}
