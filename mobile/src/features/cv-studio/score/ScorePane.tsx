import {
  ATS_COMPONENTS,
  ATS_WEIGHTS,
  selectQueuedFixes,
  type AtsComponent,
  type CvFix,
} from '@kerteriz/shared/cv-studio';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter, ScalePressable, Text, useIsLargeText, useIsNarrowScreen } from '../../../components/ui';
import { CvDocument, RowText } from '../CvDocument';
import type { DocumentRow } from '../documentRows';
import type { PaneProps } from '../paneProps';
import { EvidenceSheet } from './EvidenceSheet';
import { MarkedRow } from './MarkedRow';

export function ScorePane({ cv, report, onOpenFix }: PaneProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const [openComponent, setOpenComponent] = useState<AtsComponent | null>(null);
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const queuedFixes = selectQueuedFixes(cv.fixes);

  const renderRow = (row: DocumentRow): ReactElement => {
    const fix = queuedFixes.find(({ lineId }) => row.lineIds.includes(lineId));
    return fix ? <MarkedRow row={row} fix={fix} onPress={() => onOpenFix(fix)} /> : <RowText row={row} />;
  };
  const openFixFromEvidence = (fix: CvFix): void => {
    setOpenComponent(null);
    onOpenFix(fix);
  };

  return (
    <>
      <View className="-mt-1 gap-1">
        <View className="flex-row flex-wrap gap-x-4">
          {ATS_COMPONENTS.map((component) => {
            const fraction = report.points[component] / ATS_WEIGHTS[component];
            const label = t(`score.components.${component}`);
            const valueText = `${report.points[component]}/${ATS_WEIGHTS[component]}`;
            return (
              <ScalePressable
                key={component}
                aria-label={`${label}: ${valueText}`}
                containerClassName={isLargeText ? 'w-full' : 'grow basis-2/5'}
                className="min-h-11 justify-end pb-1.5"
                onPress={() => setOpenComponent(component)}
              >
                <Meter
                  label={label}
                  valueText={valueText}
                  textVariant={isNarrow ? 'caption' : 'small'}
                  fraction={fraction}
                  color={fraction < 0.5 ? 'marker' : 'foreground'}
                />
              </ScalePressable>
            );
          })}
        </View>
        <Text variant="caption" color="secondary">
          {t('score.estimate')}
        </Text>
      </View>
      <CvDocument lines={cv.lines} renderRow={renderRow} />
      <EvidenceSheet
        cv={cv}
        report={report}
        component={openComponent}
        onOpenFix={openFixFromEvidence}
        onClose={() => setOpenComponent(null)}
      />
    </>
  );
}
