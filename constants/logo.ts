/** The logo is this half leaf, plus the same turned 180 degrees about the centre of the box. */
export const LOGO_HALF_PATH = 'M6 39.5V27C6 15.4 15.4 6 27 6h12.5z';
export const LOGO_BOX_SIZE = 48;
export const LOGO_TURN = `rotate(180 ${LOGO_BOX_SIZE / 2} ${LOGO_BOX_SIZE / 2})`;
export const LOGO_TURNED_OPACITY = 0.72;
