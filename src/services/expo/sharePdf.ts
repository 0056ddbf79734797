import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FONT_FILES } from '../fontFiles';

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads these; Android takes the document's own `@page` margin. */
const MARGIN_POINTS = { top: 34, right: 34, bottom: 34, left: 34 };

/** The printing web view cannot load the app's files, so each font is inlined. */
async function buildFontFace([family, fontFile]: [string, number]): Promise<string> {
  const asset = await Asset.fromModule(fontFile).downloadAsync();
  const content = await new File(asset.localUri ?? asset.uri).base64();
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${content}); }`;
}

export async function sharePdf(html: string, fileName: string): Promise<void> {
  const fontFaces = await Promise.all(Object.entries(FONT_FILES).map(buildFontFace));
  const { uri } = await printToFileAsync({
    html: html.replace('</head>', `<style>${fontFaces.join('')}</style></head>`),
    margins: MARGIN_POINTS,
    ...A4_POINTS,
  });
  // The recipient sees the file's name, and expo-print picks a random one.
  const namedFile = new File(Paths.cache, fileName);
  if (namedFile.exists) namedFile.delete();
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
