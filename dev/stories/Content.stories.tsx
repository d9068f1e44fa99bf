import {
  Badge,
  Card,
  CoachNote,
  DiffText,
  ListGroup,
  ListRow,
  Meter,
  ScoreRing,
  StepProgress,
  Text,
  TrendChart,
} from '@kerteriz/mobile/src/components/ui';
import { TONES, type Tone } from '@kerteriz/mobile/src/theme';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

export default { title: 'Content' };

export function Tokens(): ReactElement {
  return (
    <>
      {(['figure', 'display', 'title', 'heading', 'body', 'small', 'caption'] as const).map((variant) => (
        <Text key={variant} variant={variant}>
          {variant} İş ₺78.000
        </Text>
      ))}
      {(Object.keys(TONES) as Tone[]).map((tone) => (
        <Badge key={tone} label={tone} tone={tone} className="self-start" />
      ))}
    </>
  );
}

export function Surfaces(): ReactElement {
  return (
    <>
      <Card variant="hero">
        <Text variant="heading" color="inverse">
          Bugünün adımı
        </Text>
      </Card>
      <Card>
        <DiffText before="Aylık IFRS raporlarını hazırladım." after="Aylık UFRS raporlarını hazırladım." />
      </Card>
      <CoachNote text="“Sorumluydum” sonuç değildir. Kapanış kaç günden kaça indi?" />
      <ListGroup>
        <ListRow icon={FileText} title="Gönderilen CV" subtitle="Genel sürüm" />
        <ListRow title="En az 5 yıl deneyim" value="6 yıl" />
      </ListGroup>
    </>
  );
}

export function Figures(): ReactElement {
  return (
    <>
      <ScoreRing label="ATS" score={68} size="large" />
      <ScoreRing label="Başlık" score={42} />
      <Meter label="Uyarlanmış CV" valueText="12 / 30" fraction={12 / 30} />
      <StepProgress label="4 / 5" stepCount={5} completedCount={4} />
      <TrendChart label="ATS" scores={[54, 58, 57, 68]} />
    </>
  );
}
