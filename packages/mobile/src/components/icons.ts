// Eva icons, imported singly because Metro would bundle the whole pack.
import AlertCircleOutline from "react-native-eva-icons/icons/AlertCircleOutline";
import AlertTriangleOutline from "react-native-eva-icons/icons/AlertTriangleOutline";
import ArrowBackOutline from "react-native-eva-icons/icons/ArrowBackOutline";
import ArrowCircleUpOutline from "react-native-eva-icons/icons/ArrowCircleUpOutline";
import ArrowDownwardOutline from "react-native-eva-icons/icons/ArrowDownwardOutline";
import ArrowUpwardOutline from "react-native-eva-icons/icons/ArrowUpwardOutline";
import AttachOutline from "react-native-eva-icons/icons/AttachOutline";
import AwardOutline from "react-native-eva-icons/icons/AwardOutline";
import BackspaceOutline from "react-native-eva-icons/icons/BackspaceOutline";
import BellOutline from "react-native-eva-icons/icons/BellOutline";
import BookOutline from "react-native-eva-icons/icons/BookOutline";
import CalendarOutline from "react-native-eva-icons/icons/CalendarOutline";
import CameraOutline from "react-native-eva-icons/icons/CameraOutline";
import CheckmarkCircle2 from "react-native-eva-icons/icons/CheckmarkCircle_2";
import CheckmarkCircle2Outline from "react-native-eva-icons/icons/CheckmarkCircle_2Outline";
import CheckmarkOutline from "react-native-eva-icons/icons/CheckmarkOutline";
import ChevronDownOutline from "react-native-eva-icons/icons/ChevronDownOutline";
import ChevronLeftOutline from "react-native-eva-icons/icons/ChevronLeftOutline";
import ChevronRightOutline from "react-native-eva-icons/icons/ChevronRightOutline";
import ClipboardOutline from "react-native-eva-icons/icons/ClipboardOutline";
import Clock from "react-native-eva-icons/icons/Clock";
import ClockOutline from "react-native-eva-icons/icons/ClockOutline";
import CloseCircle from "react-native-eva-icons/icons/CloseCircle";
import CloseOutline from "react-native-eva-icons/icons/CloseOutline";
import CopyOutline from "react-native-eva-icons/icons/CopyOutline";
import CreditCardOutline from "react-native-eva-icons/icons/CreditCardOutline";
import DiagonalArrowLeftDownOutline from "react-native-eva-icons/icons/DiagonalArrowLeftDownOutline";
import DiagonalArrowRightUpOutline from "react-native-eva-icons/icons/DiagonalArrowRightUpOutline";
import DownloadOutline from "react-native-eva-icons/icons/DownloadOutline";
import EditOutline from "react-native-eva-icons/icons/EditOutline";
import EmailOutline from "react-native-eva-icons/icons/EmailOutline";
import EyeOffOutline from "react-native-eva-icons/icons/EyeOffOutline";
import EyeOutline from "react-native-eva-icons/icons/EyeOutline";
import FileTextOutline from "react-native-eva-icons/icons/FileTextOutline";
import Flash from "react-native-eva-icons/icons/Flash";
import FlashOutline from "react-native-eva-icons/icons/FlashOutline";
import Globe2Outline from "react-native-eva-icons/icons/Globe_2Outline";
import Home from "react-native-eva-icons/icons/Home";
import HomeOutline from "react-native-eva-icons/icons/HomeOutline";
import ImageOutline from "react-native-eva-icons/icons/ImageOutline";
import InfoOutline from "react-native-eva-icons/icons/InfoOutline";
import KeypadOutline from "react-native-eva-icons/icons/KeypadOutline";
import Link2Outline from "react-native-eva-icons/icons/Link_2Outline";
import LockOutline from "react-native-eva-icons/icons/LockOutline";
import LogOutOutline from "react-native-eva-icons/icons/LogOutOutline";
import MessageCircleOutline from "react-native-eva-icons/icons/MessageCircleOutline";
import MinusOutline from "react-native-eva-icons/icons/MinusOutline";
import MoonOutline from "react-native-eva-icons/icons/MoonOutline";
import PauseCircleOutline from "react-native-eva-icons/icons/PauseCircleOutline";
import PeopleOutline from "react-native-eva-icons/icons/PeopleOutline";
import PersonAddOutline from "react-native-eva-icons/icons/PersonAddOutline";
import PersonOutline from "react-native-eva-icons/icons/PersonOutline";
import PhoneCallOutline from "react-native-eva-icons/icons/PhoneCallOutline";
import PieChart from "react-native-eva-icons/icons/PieChart";
import PieChartOutline from "react-native-eva-icons/icons/PieChartOutline";
import PlayCircleOutline from "react-native-eva-icons/icons/PlayCircleOutline";
import PlusCircleOutline from "react-native-eva-icons/icons/PlusCircleOutline";
import PlusOutline from "react-native-eva-icons/icons/PlusOutline";
import RadioButtonOffOutline from "react-native-eva-icons/icons/RadioButtonOffOutline";
import RepeatOutline from "react-native-eva-icons/icons/RepeatOutline";
import SearchOutline from "react-native-eva-icons/icons/SearchOutline";
import ShareOutline from "react-native-eva-icons/icons/ShareOutline";
import ShieldOutline from "react-native-eva-icons/icons/ShieldOutline";
import SkipForwardOutline from "react-native-eva-icons/icons/SkipForwardOutline";
import SmartphoneOutline from "react-native-eva-icons/icons/SmartphoneOutline";
import SunOutline from "react-native-eva-icons/icons/SunOutline";
import SwapOutline from "react-native-eva-icons/icons/SwapOutline";
import Trash2Outline from "react-native-eva-icons/icons/Trash_2Outline";
import TrendingDownOutline from "react-native-eva-icons/icons/TrendingDownOutline";
import TrendingUpOutline from "react-native-eva-icons/icons/TrendingUpOutline";
import TvOutline from "react-native-eva-icons/icons/TvOutline";
import WifiOffOutline from "react-native-eva-icons/icons/WifiOffOutline";
import WifiOutline from "react-native-eva-icons/icons/WifiOutline";

export const ICONS = {
  alertCircle: AlertCircleOutline,
  alertTriangle: AlertTriangleOutline,
  arrowBack: ArrowBackOutline,
  arrowCircleUp: ArrowCircleUpOutline,
  arrowDown: ArrowDownwardOutline,
  arrowUp: ArrowUpwardOutline,
  attach: AttachOutline,
  award: AwardOutline,
  backspace: BackspaceOutline,
  bell: BellOutline,
  book: BookOutline,
  calendar: CalendarOutline,
  camera: CameraOutline,
  check: CheckmarkOutline,
  checkCircle: CheckmarkCircle2Outline,
  checkCircleFilled: CheckmarkCircle2,
  chevronDown: ChevronDownOutline,
  chevronLeft: ChevronLeftOutline,
  chevronRight: ChevronRightOutline,
  circle: RadioButtonOffOutline,
  clipboard: ClipboardOutline,
  clock: ClockOutline,
  clockFilled: Clock,
  close: CloseOutline,
  closeCircleFilled: CloseCircle,
  copy: CopyOutline,
  creditCard: CreditCardOutline,
  download: DownloadOutline,
  edit: EditOutline,
  email: EmailOutline,
  eye: EyeOutline,
  eyeOff: EyeOffOutline,
  fileText: FileTextOutline,
  flash: FlashOutline,
  flashFilled: Flash,
  globe: Globe2Outline,
  home: HomeOutline,
  homeFilled: Home,
  image: ImageOutline,
  info: InfoOutline,
  keypad: KeypadOutline,
  link: Link2Outline,
  lock: LockOutline,
  logOut: LogOutOutline,
  messageCircle: MessageCircleOutline,
  minus: MinusOutline,
  moon: MoonOutline,
  pauseCircle: PauseCircleOutline,
  people: PeopleOutline,
  person: PersonOutline,
  personAdd: PersonAddOutline,
  phoneCall: PhoneCallOutline,
  pieChart: PieChartOutline,
  pieChartFilled: PieChart,
  playCircle: PlayCircleOutline,
  plus: PlusOutline,
  plusCircle: PlusCircleOutline,
  receive: DiagonalArrowLeftDownOutline,
  repeat: RepeatOutline,
  search: SearchOutline,
  send: DiagonalArrowRightUpOutline,
  share: ShareOutline,
  shield: ShieldOutline,
  skipForward: SkipForwardOutline,
  smartphone: SmartphoneOutline,
  sun: SunOutline,
  swap: SwapOutline,
  trash: Trash2Outline,
  trendingDown: TrendingDownOutline,
  trendingUp: TrendingUpOutline,
  tv: TvOutline,
  wifi: WifiOutline,
  wifiOff: WifiOffOutline,
};
