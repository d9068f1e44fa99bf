import type { CvSection } from '@kerteriz/shared/cv';
import Award from 'lucide-react-native/icons/award';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import Quote from 'lucide-react-native/icons/quote';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconGlyph } from '../../components/ui';

export const SECTION_ICONS: Record<CvSection, IconGlyph> = {
  header: UserRound,
  summary: Quote,
  experience: Briefcase,
  education: GraduationCap,
  skills: Wrench,
  languages: Languages,
  certifications: Award,
  projects: Lightbulb,
  other: List,
};
