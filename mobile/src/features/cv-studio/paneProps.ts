import type { CvFix, CvReport, CvVersion } from '@kerteriz/shared/cv-studio';

/** The props of a tab that shows the scored active CV. */
export interface PaneProps {
  cv: CvVersion;
  report: CvReport;
  onOpenFix: (fix: CvFix) => void;
}
