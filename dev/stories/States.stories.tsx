import {
  Button,
  ConfirmSheet,
  EmptyState,
  InlineAlert,
  ScreenLayout,
  Skeleton,
  TabBar,
  useToast,
} from '@kerteriz/mobile/src/components/ui';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

export default { title: 'States' };

const TABS = [
  { name: 'Bugün', label: 'Bugün', icon: House },
  { name: 'İşler', label: 'İşler', icon: BriefcaseBusiness },
];

export function LoadingTab(): ReactElement {
  const [selectedName, setSelectedName] = useState('Bugün');
  return (
    <View className="h-[520px]">
      <ScreenLayout isTab title={selectedName}>
        <Skeleton count={3} />
      </ScreenLayout>
      <TabBar tabs={TABS} selectedName={selectedName} onSelect={setSelectedName} />
    </View>
  );
}

export function EmptyAndError(): ReactElement {
  return (
    <>
      <EmptyState icon={BriefcaseBusiness} title="Takipte başvuru yok" message="Beğendiğiniz bir ilanı yapıştırın." />
      <InlineAlert icon={TriangleAlert} title="Sunucuya ulaşılamadı" message="Yazdıklarınız duruyor." />
    </>
  );
}

export function SheetAndToast(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const showToast = useToast();
  function confirmDeletion(): void {
    setIsOpen(false);
    showToast('Başvuru silindi', { label: 'Geri al', onPress: () => showToast('Geri alındı') });
  }
  return (
    <>
      <Button label="Başvuruyu sil" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Başvuru silinsin mi?"
        confirmLabel="Sil"
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
