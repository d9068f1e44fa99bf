import { isScoredVersion, type CvVersionSummary } from '@kerteriz/shared/cv-studio';
import { formatDate } from '@kerteriz/shared/locale';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/PagedList';
import { Card, IconTile, ListRow, Section, TrendChart } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { useCvVersions } from '../queries';
import { ScoreDelta } from '../ScoreDelta';
import { selectMainVersions } from '../versionSelectors';

const INITIAL_ROW_COUNT = 20;
const TREND_POINT_COUNT = 12;

function VersionList({
  title,
  versions,
  activeId,
}: {
  title: string;
  versions: CvVersionSummary[];
  activeId: string;
}): ReactElement {
  const { t } = useTranslation('cvStudio');
  const language = useLanguage();
  return (
    <Section title={title} detail={String(versions.length)}>
      <PagedList items={versions} initialCount={INITIAL_ROW_COUNT}>
        {(version, index) => {
          const { id, jobId, origin, atsScore, createdAt } = version;
          const scoreDelta = jobId ? 0 : atsScore - (versions[index + 1]?.atsScore ?? atsScore);
          const time = `${formatDate(createdAt, language, 'dayShortMonth')}, ${formatDate(createdAt, language, 'time')}`;
          return (
            <ListRow
              leading={
                <IconTile
                  text={isScoredVersion(version) ? String(atsScore) : '…'}
                  tone={id === activeId ? 'dark' : 'plain'}
                />
              }
              title={version.title}
              subtitle={`${t(id === activeId ? 'versions.active' : `versions.origins.${origin}`)} · ${time}`}
              badge={scoreDelta !== 0 && <ScoreDelta points={scoreDelta} />}
              onPress={() => router.push(`/cv-versions/${id}`)}
            />
          );
        }}
      </PagedList>
    </Section>
  );
}

export function VersionsPane({ activeId }: { activeId: string }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const versions = useCvVersions().data ?? [];
  const history = selectMainVersions(versions);
  const variants = versions.filter(({ jobId }) => jobId);
  const scores = history
    .filter(isScoredVersion)
    .slice(0, TREND_POINT_COUNT)
    .map(({ atsScore }) => atsScore)
    .reverse();
  return (
    <>
      {scores.length > 1 && (
        <Card>
          <Section title={t('versions.trend')} detail={`${scores[0]} → ${scores.at(-1)}`}>
            <TrendChart scores={scores} label={t('versions.trend')} />
          </Section>
        </Card>
      )}
      <VersionList title={t('versions.history')} versions={history} activeId={activeId} />
      {variants.length > 0 && <VersionList title={t('versions.variants')} versions={variants} activeId={activeId} />}
    </>
  );
}
