import { config as loadDotenv } from 'dotenv';
import { parseSettings, type Settings, SettingsError } from './settings';

/** Reads the settings from the environment and `.env`, or prints the problems and exits. */
export function loadSettingsOrExit(): Settings {
  loadDotenv({ quiet: true });
  try {
    return parseSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
