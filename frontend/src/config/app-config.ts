import Constants from 'expo-constants';
import * as z from 'zod';

const settings = z.object({
  /** The server that the phone app uses until its user chooses another. */
  apiUrl: z.string().catch('http://localhost:3000'),
  /** Replaces the server with one inside the app, for trying the screens without a backend. */
  standIns: z.boolean().catch(false),
});

export const readAppConfig = () => settings.parse(Constants.expoConfig?.extra ?? {});
