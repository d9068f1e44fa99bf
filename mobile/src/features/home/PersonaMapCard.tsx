import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import type { PersonaMap } from '@kerteriz/shared/home';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { PersonaPath } from './PersonaPath';

const ENDS = ['current', 'target'] as const;

export const PersonaMapCard = memo(function PersonaMapCard({ personaMap }: { personaMap: PersonaMap }): ReactElement {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const { current, target, gaps } = personaMap;
  return (
    <Card className="gap-2" onPress={() => router.push('/skills')}>
      <View className="flex-row items-center gap-1">
        <Text weight="semibold" className="flex-1">
          {t('map.title')}
        </Text>
        <Text variant="small" color="secondary">
          {t('map.gaps')}
        </Text>
        <Icon icon={ChevronRight} size={18} color="inactive" />
      </View>
      <PersonaPath gaps={gaps} />
      <View className="flex-row justify-between gap-3">
        {ENDS.map((end) => {
          const persona = personaMap[end];
          const alignment = end === 'target' ? 'text-right' : '';
          return (
            <View key={end} className="flex-1">
              <Text variant="caption" color="secondary" className={alignment}>
                {t(`map.${end}`)} · {persona.grade}
              </Text>
              <Text variant="small" weight="semibold" className={alignment}>
                {persona.gradeLabel}
              </Text>
              {current.function !== target.function && (
                <Text variant="caption" className={alignment}>
                  {JOB_FUNCTION_LABELS[persona.function][language]}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
});
