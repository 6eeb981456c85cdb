export const spacing = { xs: 4, sm: 8, gap: 12, card: 14, gutter: 16, lg: 24, xl: 32 };

export const radii = { control: 12, button: 14, card: 16, dialog: 24, round: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const PRESSED_OPACITY = 0.7;
