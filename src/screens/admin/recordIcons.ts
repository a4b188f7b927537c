import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Church from 'lucide-react-native/icons/church';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import User from 'lucide-react-native/icons/user';
import type { Schemas } from '../../api/types';
import type { IconGlyph } from '../../components/ui';

export const RECORD_ICONS: Record<Schemas['Change']['recordType'], IconGlyph> =
  {
    church: Church,
    rule: Clock,
    event: CalendarDays,
    exception: CalendarX,
    closure: CalendarOff,
    grouping: Network,
    denomination: Landmark,
    staff: User,
    report: Inbox,
  };
