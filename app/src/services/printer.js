import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS takes its margins from here, and Android from the page's `@page` rule.
const a4Page = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export const printer = {
  /** Resolves to a URI that a printed page can load. iOS prints no local file, so it is inlined. */
  async embedImage(uri) {
    const file = new File(uri);
    return `data:${file.type};base64,${await file.base64()}`;
  },

  /** Lays `html` out as the PDF `<title>.pdf`, and offers it to the apps that print or save it. */
  async sharePdf({ html, title }) {
    const { uri } = await printToFileAsync({ html, ...a4Page });
    const file = new File(Paths.cache, `${title}.pdf`);
    if (file.exists) file.delete();
    await new File(uri).move(file);
    await shareAsync(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
};
