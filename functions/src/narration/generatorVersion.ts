/** Raising this rebuilds every cached episode that no reviewer has changed. */
export const GENERATOR_VERSION = 2;
