const SERIES_COLORS = ['primary', 'chartLight', 'accent', 'success', 'inputBorder', 'text', 'wave'];

/**
 * Returns the color token of a chart's series. Colors repeat, so a series also needs its label.
 * @param {number} index
 */
export const getSeriesColor = (index) => SERIES_COLORS[index % SERIES_COLORS.length];
