import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import iconGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');

// Other characters fall back to the system font.
const LATIN_1 = String.fromCodePoint(...Array.from({ length: 0xe0 }, (_, index) => 0x20 + index));
const TEXT_CHARACTERS = `${LATIN_1}ĀāĒēĪīŌōŪūŒœŴŵŶŷ–—‘’“”•…€`;

// The app uses no ligatures or alternate glyphs.
const LAYOUT_OPTIONS = { noLayoutClosure: true, keepFeatures: ['kern'] };

/** Returns the glyph of each string literal in the source that names an icon. */
async function findUsedIconGlyphs(): Promise<Record<string, number>> {
  const fileNames = (await readdir(SOURCE_DIRECTORY, { recursive: true })).filter((name) =>
    /\.tsx?$/.test(name),
  );
  const sources = await Promise.all(
    fileNames.map((name) => readFile(path.join(SOURCE_DIRECTORY, name), 'utf8')),
  );
  const literals = new Set(sources.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(iconGlyphs).filter(([name]) => literals.has(name)));
}

async function writeFontSubsets(outputName: string, sourceModule: string, characters: string): Promise<void> {
  const source = await readFile(require.resolve(sourceModule));
  for (const [extension, targetFormat] of [
    ['ttf', 'sfnt'],
    ['woff2', 'woff2'],
  ] as const) {
    const subset = await subsetFont(source, characters, { targetFormat, ...LAYOUT_OPTIONS });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${outputName}.${extension}`), subset);
  }
}

async function buildFonts(): Promise<void> {
  const glyphs = await findUsedIconGlyphs();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'icon-glyphs.json'), JSON.stringify(glyphs));
  await writeFontSubsets(
    'inter',
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    TEXT_CHARACTERS,
  );
  await writeFontSubsets(
    'poppins',
    '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
    TEXT_CHARACTERS,
  );
  await writeFontSubsets(
    'icons',
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
    String.fromCodePoint(...Object.values(glyphs)),
  );
}

void buildFonts();
