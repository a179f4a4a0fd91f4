// Single imports: the package's barrel adds about 3.7 MB of bytecode.
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Factory from 'lucide-react-native/icons/factory';
import Fan from 'lucide-react-native/icons/fan';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export const iconGlyphs = {
  add: Plus,
  alert: TriangleAlert,
  arrowDown: ArrowDown,
  back: ChevronLeft,
  backup: Archive,
  bands: ChartColumn,
  building: Building,
  calibration: SlidersHorizontal,
  chart: ChartLine,
  check: Check,
  chevronRight: ChevronRight,
  clock: Clock,
  close: X,
  compare: GitCompareArrows,
  construction: HardHat,
  csv: Table,
  delete: Trash,
  duplicate: Copy,
  edit: Pencil,
  error: CircleAlert,
  filter: ListFilter,
  home: ClipboardList,
  hvac: Fan,
  info: Info,
  knowledge: BookOpen,
  language: Languages,
  maintenance: Wrench,
  manufacturing: Factory,
  mark: Flag,
  meter: Gauge,
  microphone: Mic,
  microphoneOff: MicOff,
  more: Ellipsis,
  pause: Pause,
  pdf: FileText,
  peak: Zap,
  person: User,
  phone: Smartphone,
  play: Play,
  privacy: Lock,
  protector: Headphones,
  remove: Minus,
  reset: RotateCcw,
  restore: ArchiveRestore,
  search: Search,
  searchEmpty: SearchX,
  settings: Settings,
  share: Share,
  standard: Scale,
  stop: Square,
  success: CircleCheck,
  sustained: Timer,
  target: Target,
  tasks: ListChecks,
  tip: Lightbulb,
  waveform: AudioWaveform,
};
