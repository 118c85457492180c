export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { input: 14, thumbnail: 16, photo: 18, card: 24, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, button: 52, input: 52, tabBar: 60 };

/** Only floating elements cast a shadow. */
export const shadows = {
  floating: { boxShadow: '0 6px 20px rgba(23, 36, 28, 0.14)' },
};
