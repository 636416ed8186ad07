// Browsers implement the Intl APIs that Hermes lacks.
export {};
