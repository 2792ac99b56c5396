import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR_LINE =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUSION_CODE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)

`;

/** Returns the source of AppDelegate.swift with the exclusion in its launch method, once. */
export function addBackupExclusion(source: string): string {
  if (source.includes(EXCLUSION_CODE)) return source;
  if (!source.includes(ANCHOR_LINE)) {
    throw new Error(`AppDelegate.swift does not contain "${ANCHOR_LINE.trim()}".`);
  }
  return source.replace(ANCHOR_LINE, EXCLUSION_CODE + ANCHOR_LINE);
}

/** Keeps photos and thumbnails out of iCloud backups. AsyncStorage excludes its own directory. */
const withDocumentsExcludedFromBackup: ConfigPlugin = config =>
  withAppDelegate(config, appDelegateConfig => {
    const appDelegate = appDelegateConfig.modResults;
    appDelegate.contents = addBackupExclusion(appDelegate.contents);
    return appDelegateConfig;
  });

export default withDocumentsExcludedFromBackup;
