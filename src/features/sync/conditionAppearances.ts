import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Globe from "lucide-react-native/icons/globe";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Merge from "lucide-react-native/icons/merge";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";

import type { Tone } from "@/components/tones";

import type { SyncCondition } from "./useSyncSummary";

export const CONDITION_APPEARANCES: Record<SyncCondition, { icon: LucideIcon; tone: Tone }> = {
  loading: { icon: Cloud, tone: "neutral" },
  signedOut: { icon: CloudOff, tone: "neutral" },
  signingIn: { icon: Cloud, tone: "info" },
  awaitingBrowser: { icon: Globe, tone: "info" },
  confirmingJournal: { icon: Merge, tone: "warning" },
  syncing: { icon: RefreshCw, tone: "info" },
  offline: { icon: WifiOff, tone: "warning" },
  unreachable: { icon: CloudAlert, tone: "warning" },
  storage: { icon: HardDrive, tone: "danger" },
  rejected: { icon: CloudAlert, tone: "danger" },
  waiting: { icon: CloudUpload, tone: "info" },
  synced: { icon: CloudCheck, tone: "info" },
};
