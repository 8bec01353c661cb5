/** The receivers' class names. Renaming one removes its widgets from every Home Screen. */
export const ANDROID_WIDGET_NAMES = {
  small: 'SmallForecast',
  medium: 'MediumForecast',
  large: 'LargeForecast',
};
