export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly ground: string;
  readonly surface: string;
  /** Tracks, and surfaces while they are pressed. */
  readonly sunken: string;
  readonly border: string;
  /** The edge of a control that has no other sign: 3:1 on a surface. */
  readonly outline: string;
  readonly text: string;
  readonly muted: string;
  /** Actions, the user's position and the route. */
  readonly action: string;
  readonly onAction: string;
  readonly actionTint: string;
  readonly danger: string;
  readonly dangerTint: string;
  readonly warning: string;
  readonly warningTint: string;
  readonly success: string;
  readonly successTint: string;
  /** The SOS button's fill. */
  readonly urgent: string;
  /** Text and icons on `urgent` and on category colours. */
  readonly onColor: string;
  readonly scrim: string;
}

export type ColorRole = Exclude<keyof Theme, 'scheme'>;

export const THEMES: Readonly<Record<Theme['scheme'], Theme>> = {
  light: {
    scheme: 'light',
    ground: '#F1F4F6',
    surface: '#FFFFFF',
    sunken: '#E1E8EC',
    border: '#D0DAE0',
    outline: '#718593',
    text: '#12222E',
    muted: '#4A5F6D',
    action: '#155FD0',
    onAction: '#FFFFFF',
    actionTint: '#E4EEFC',
    danger: '#C4243B',
    dangerTint: '#FCEBED',
    warning: '#8A4B00',
    warningTint: '#FDF1DC',
    success: '#17764A',
    successTint: '#E3F4EB',
    urgent: '#C4243B',
    onColor: '#FFFFFF',
    scrim: 'rgba(11, 21, 28, 0.5)',
  },
  dark: {
    scheme: 'dark',
    ground: '#0B151C',
    surface: '#14212B',
    sunken: '#22323E',
    border: '#2A3B47',
    outline: '#6E8594',
    text: '#E4EDF2',
    muted: '#9BB0BD',
    action: '#7DB1FF',
    onAction: '#0B151C',
    actionTint: '#172E4D',
    danger: '#FF8F9C',
    dangerTint: '#3A1A21',
    warning: '#F2BC6B',
    warningTint: '#33270F',
    success: '#6FD3A0',
    successTint: '#113124',
    urgent: '#C4243B',
    onColor: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { button: 12, group: 16, panel: 26, round: 999 } as const;
export const SIZE = { touch: 48, row: 52, page: 720, sidePanel: 400 } as const;
export const MOTION_MS = { quick: 200, calm: 280 } as const;
