// Hermes lacks these APIs. Removing them makes a test fail where a phone would.
delete Intl.PluralRules;
delete Intl.NumberFormat.prototype.formatToParts;
delete globalThis.crypto;
