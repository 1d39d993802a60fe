/** The values of `format` and `version` in an export file; see docs/data-formats.md. */
export const EXPORT_FORMAT = 'phasewell';
export const EXPORT_VERSION = 1;
export const RAW_EXPORT_FORMAT = 'phasewell-raw';
