import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Asset } from 'expo-asset';

import { fonts } from '../../theme';
import type { PdfFont } from '../pdfRenderer';

const FONT_MODULES = {
  [fonts.regular]: BricolageGrotesque_400Regular,
  [fonts.semiBold]: BricolageGrotesque_600SemiBold,
  [fonts.bold]: BricolageGrotesque_700Bold,
  [fonts.mono]: JetBrainsMono_400Regular,
  [fonts.monoMedium]: JetBrainsMono_500Medium,
};

/** A release build holds the font files, so `downloadAsync` makes no network request. */
export function loadPdfFonts(readBase64: (uri: string) => Promise<string>): Promise<PdfFont[]> {
  return Promise.all(
    Object.entries(FONT_MODULES).map(async ([family, fontModule]) => {
      const { localUri, uri } = await Asset.fromModule(fontModule).downloadAsync();
      return { family, base64: await readBase64(localUri ?? uri) };
    }),
  );
}
