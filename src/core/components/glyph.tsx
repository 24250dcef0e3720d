import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Delete from 'lucide-react-native/icons/delete';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Info from 'lucide-react-native/icons/info';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import LandPlot from 'lucide-react-native/icons/land-plot';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Redo from 'lucide-react-native/icons/redo-2';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sigma from 'lucide-react-native/icons/sigma';
import Split from 'lucide-react-native/icons/split';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import { type Tokens, useTokens } from '../tokens';
import type { Tone } from './label';

const GLYPHS = {
  add: Plus,
  area: LandPlot,
  back: ChevronLeft,
  check: MapPin,
  close: X,
  collapse: ChevronDown,
  copy: Copy,
  csv: FileSpreadsheet,
  day: Calendar,
  distance: Ruler,
  done: CircleCheck,
  unticked: Circle,
  down: ArrowDown,
  draft: FileClock,
  erase: Delete,
  error: CircleAlert,
  expand: ChevronUp,
  farBack: ChevronsLeft,
  farOnward: ChevronsRight,
  finish: Flag,
  grip: GripVertical,
  help: CircleQuestionMark,
  hideKeys: KeyboardOff,
  list: List,
  math: Sigma,
  methods: BookOpen,
  minus: Minus,
  more: Ellipsis,
  move: Route,
  newFrom: CopyPlus,
  nextDay: CalendarPlus,
  note: Info,
  onward: ChevronRight,
  paste: ClipboardPaste,
  pdf: FileText,
  redo: Redo,
  remove: Trash,
  report: Eye,
  settings: Settings,
  share: Share,
  table: Table,
  tickMark: Check,
  truck: Truck,
  turnout: Split,
  undo: Undo,
  up: ArrowUp,
  warning: TriangleAlert,
  yield: Scale,
} as const;

export type GlyphName = keyof typeof GLYPHS;

interface GlyphProps {
  readonly name: GlyphName;
  readonly tone?: Tone;
  readonly size?: keyof Tokens['glyph'];
}

export const Glyph = memo(function Glyph({
  name,
  tone = 'text',
  size = 'm',
}: GlyphProps): ReactNode {
  const { color, glyph } = useTokens();
  const Drawing = GLYPHS[name];
  return (
    <Drawing aria-hidden color={color[tone]} size={glyph[size]} style={FIRM} />
  );
});

const FIRM = { flexShrink: 0 };
