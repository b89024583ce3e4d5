import { readdirSync, readFileSync } from 'node:fs';
import { join, normalize } from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../package.json';
import { generateNativeCode, reactNative } from './toolchain';

const linked = z.object({}).nullish();
const configSchema = z.object({
  project: z.object({ android: z.object({}), ios: z.object({}) }),
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: linked, ios: linked }) }),
  ),
});

/** What our own Kotlin and Objective-C rely on, by the generated file that must declare it. */
const GENERATED_DECLARATIONS = {
  'NativeScreenGuardSpec.java': ['NAME = "ScreenGuard"', 'void setEnabled(boolean isEnabled)'],
  'MeguriSpec/MeguriSpec.h': ['(void)setEnabled:(BOOL)isEnabled', '(void)emitOnScreenshot;'],
  'RCTModuleProviders.mm': ['@"ScreenGuard": @"ScreenGuard"'],
};

/** Autolinking skips a library without a word, and the app then crashes on its first use. */
export async function checkAutolinking(): Promise<void> {
  const config = configSchema.parse(JSON.parse(await reactNative(['config'])));
  const libraries = Object.keys(dependencies).filter(hasNativeCode);
  const skipped = libraries.filter(name => {
    const platforms = config.dependencies[name]?.platforms;
    return !platforms?.android || !platforms.ios;
  });
  if (skipped.length > 0) {
    throw new Error(`Autolinking does not find ${skipped.join(', ')} for both platforms.`);
  }
  console.log(`Autolinking finds all ${libraries.length} native libraries.`);
}

function hasNativeCode(name: string): boolean {
  const files = readdirSync(join('node_modules', name));
  return name !== 'react-native' && files.some(file => file.endsWith('.podspec'));
}

export async function checkCodegen(folder: string): Promise<void> {
  await generateNativeCode(folder);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const [name, declarations] of Object.entries(GENERATED_DECLARATIONS)) {
    const file = files.find(path => path.endsWith(normalize(name)));
    const code = file ? readFileSync(join(folder, file), 'utf8') : '';
    const missing = declarations.find(declaration => !code.includes(declaration));
    if (missing) {
      throw new Error(`Codegen did not write \`${missing}\` into ${name}.`);
    }
  }
  console.log('Codegen writes what ScreenGuard implements.');
}
