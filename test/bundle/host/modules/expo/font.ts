import type { NativeHost } from '../../native-host';

/** Defines expo-font, and expo-asset, which copies a font out of the app's package. */
export function installFont(host: NativeHost): void {
  const fontFamilies: string[] = [];
  host.defineExpoModule('ExpoFontLoader', {
    getLoadedFonts: () => fontFamilies,
    loadAsync: async (fontFamily: string) => void fontFamilies.push(fontFamily),
  });
  host.defineExpoModule('ExpoFontUtils', {
    renderToImageAsync: async (glyphs: string, { size }: { size: number }) => ({
      uri: `file:///glyphs/${encodeURIComponent(glyphs)}.png`,
      width: size,
      height: size,
      scale: 1,
    }),
  });
  host.defineExpoModule('ExpoAsset', {
    downloadAsync: async (_url: string, hash: string, type: string) => `file:///assets/${hash}.${type}`,
  });
}
