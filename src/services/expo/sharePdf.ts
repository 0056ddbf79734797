import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

export async function sharePdf(html: string, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  // The recipient sees the file's name, and expo-print picks a random one.
  const namedFile = new File(Paths.cache, fileName);
  if (namedFile.exists) namedFile.delete();
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
