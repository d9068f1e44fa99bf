import type { CvLine } from '@kerteriz/shared/cv';
import Equal from 'lucide-react-native/icons/equal';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '../../../components/QueryView';
import { DiffText, InlineAlert, ListGroup, Text } from '../../../components/ui';
import { useCvVersion } from '../queries';
import { diffLines } from './diffLines';

function ChangeList({ beforeLines, afterLines }: { beforeLines: CvLine[]; afterLines: CvLine[] }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const changes = useMemo(() => diffLines(beforeLines, afterLines), [beforeLines, afterLines]);
  if (changes.length === 0) return <InlineAlert icon={Equal} tone="neutral" title={t('versions.noChanges')} />;
  return (
    <ListGroup>
      {changes.map(({ type, before, after }, index) => (
        <View key={index} className="gap-1 bg-surface px-4 py-3">
          <Text variant="caption" weight="semibold" color="secondary">
            {t(`versions.changes.${type}`)}
          </Text>
          <DiffText before={before} after={after} aria-label={after || before} />
        </View>
      ))}
    </ListGroup>
  );
}

/** Lists how `lines` differ from the version `baseVersionId`. */
export function VersionDiff({ baseVersionId, lines }: { baseVersionId: string; lines: CvLine[] }): ReactElement {
  return (
    <QueryView query={useCvVersion(baseVersionId)}>
      {(base) => <ChangeList beforeLines={base.lines} afterLines={lines} />}
    </QueryView>
  );
}
