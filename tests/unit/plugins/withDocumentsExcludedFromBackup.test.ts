import { addBackupExclusion } from '../../../plugins/withDocumentsExcludedFromBackup';

const APP_DELEGATE = `
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
`;

it('excludes the documents before the launch method returns', () => {
  expect(addBackupExclusion(APP_DELEGATE)).toMatch(/isExcludedFromBackup = true[^]*return super/);
});

it('changes nothing on a second prebuild', () => {
  const source = addBackupExclusion(APP_DELEGATE);
  expect(addBackupExclusion(source)).toBe(source);
});

it('throws when the launch method is missing', () => {
  expect(() => addBackupExclusion('class AppDelegate {}')).toThrow('AppDelegate.swift');
});
