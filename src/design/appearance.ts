import type Ionicons from '@expo/vector-icons/Ionicons';

import type { ClipReason, FocusStatus } from '../domain/records';
import type { ColorName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TINTS = {
  neutral: { background: 'raised', foreground: 'text' },
  accent: { background: 'accentSurface', foreground: 'accentText' },
  warning: { background: 'warningSurface', foreground: 'warningText' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} satisfies Record<string, ColorPair>;
export type Tint = keyof typeof TINTS;

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: TINTS.neutral,
  destructive: { background: 'danger', foreground: 'onDanger' },
  secondaryDestructive: TINTS.danger,
} satisfies Record<string, ColorPair>;

export const STATUS_APPEARANCE: Record<FocusStatus, ColorPair & { icon: IconName }> = {
  focused: { icon: 'checkmark-circle', background: 'focused', foreground: 'onAccent' },
  unfocused: { icon: 'alert-circle', background: 'unfocused', foreground: 'onAccent' },
  unmeasurable: { icon: 'help-circle', background: 'unmeasurable', foreground: 'onUnmeasurable' },
};

export const CLIP_REASON_APPEARANCE: Record<ClipReason, { icon: IconName; tint: Tint }> = {
  eyes_closed: { icon: 'eye-off-outline', tint: 'warning' },
  posture_change: { icon: 'body-outline', tint: 'warning' },
  face_absent: { icon: 'walk-outline', tint: 'neutral' },
};
