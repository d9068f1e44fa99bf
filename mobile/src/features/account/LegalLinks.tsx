import { LEGAL_DOCUMENT_NAMES, type LegalDocumentName } from '@kerteriz/shared/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScalePressable, Text } from '../../components/ui';

/** `onNavigate` lets a sheet close before the document opens beneath it. */
export function LegalLinks({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation('account');
  function openDocument(name: LegalDocumentName): void {
    onNavigate?.();
    router.push(`/legal/${name}`);
  }
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {LEGAL_DOCUMENT_NAMES.map((name) => (
        <ScalePressable key={name} role="link" className="min-h-11 justify-center" onPress={() => openDocument(name)}>
          <Text variant="caption" color="secondary" className="underline">
            {t(`legal.${name}`)}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}
