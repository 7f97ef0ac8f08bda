import type * as Phone from './crash-reporter';

// Crashlytics does not run in a browser.
export const sendReport: typeof Phone.sendReport = () => undefined;
export const reportUncaught: typeof Phone.reportUncaught = () => undefined;
