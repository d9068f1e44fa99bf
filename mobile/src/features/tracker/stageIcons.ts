import type { Stage } from '@kerteriz/shared/tracker';
import Archive from 'lucide-react-native/icons/archive';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Building from 'lucide-react-native/icons/building';
import Handshake from 'lucide-react-native/icons/handshake';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import type { IconGlyph } from '../../components/ui';

export const STAGE_ICONS: Record<Stage, IconGlyph> = {
  saved: Bookmark,
  applied: Send,
  recruiter: Phone,
  hm: UserRound,
  onsite: Building,
  offer: Handshake,
  closed: Archive,
};
