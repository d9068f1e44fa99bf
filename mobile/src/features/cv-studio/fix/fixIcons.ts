import type { CvFixKind } from '@kerteriz/shared/cv-studio';
import Eye from 'lucide-react-native/icons/eye';
import Hash from 'lucide-react-native/icons/hash';
import PenLine from 'lucide-react-native/icons/pen-line';
import Tag from 'lucide-react-native/icons/tag';
import type { IconGlyph } from '../../../components/ui';

export const FIX_ICONS: Record<CvFixKind, IconGlyph> = { quantify: Hash, keyword: Tag, clarity: PenLine, skim: Eye };
