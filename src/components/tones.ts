import type { ColorRole } from "@/theme/colors";

export const TONES = {
  neutral: { background: "surfaceMuted", foreground: "textSecondary" },
  info: { background: "accentSoft", foreground: "accent" },
  warning: { background: "warningSurface", foreground: "warningText" },
  danger: { background: "dangerSoft", foreground: "danger" },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;
