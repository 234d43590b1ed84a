/** At this relative luminance, black and white text have the same WCAG contrast ratio, 4.58. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

/** Returns black or white, whichever has more contrast on `backgroundColor` (`#RRGGBB`). */
export function getContrastingTextColor(backgroundColor: string): string {
  const getLinearChannel = (startIndex: number): number => {
    const channel = parseInt(backgroundColor.slice(startIndex, startIndex + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  const luminance = 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
  return luminance > EQUAL_CONTRAST_LUMINANCE ? '#000000' : '#FFFFFF';
}
