export interface DeviceInfo {
  appVersion: string;
  /** ISO 639 codes of the device's languages, most preferred first. */
  languageCodes: string[];
  /** ISO 3166 code of the device's region. */
  regionCode: string | null;
}
